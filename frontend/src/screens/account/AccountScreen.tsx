import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import SignedInView from '@/components/account/SignedInView';
import SignedOutView from '@/components/account/SignedOutView';
import Button from '@/components/common/Button';
import Screen from '@/components/common/Screen';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigators/stack';

export default function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { t } = useFormatter();
  const { status, user } = useStore(useServices().account.store);
  const isSignedIn = status === 'signedIn' && user !== null;

  return (
    <Screen
      title={t('account.title')}
      onBack={navigation.goBack}
      footer={
        !isSignedIn && (
          <Button
            label={t('account.signIn.action')}
            icon="login"
            onPress={() => navigation.navigate('SignIn')}
          />
        )
      }
    >
      {isSignedIn ? <SignedInView email={user.email} /> : <SignedOutView />}
    </Screen>
  );
}
