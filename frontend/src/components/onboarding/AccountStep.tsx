import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import StepLayout from '@/components/onboarding/StepLayout';
import PointList from '@/components/settings/PointList';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useUpdateSettings } from '@/hooks/useSettings';

export default function AccountStep(): ReactNode {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const email = useStore(useServices().account.store, ({ status, user }) =>
    status === 'signedIn' ? user?.email : undefined,
  );
  const texts = t('onboarding.account', { returnObjects: true, email });
  const finishOnboarding = (): void => updateSettings({ isOnboarded: true });
  const { title, text } = email ? texts.signedIn : texts;

  const footer = email ? (
    <Button label={texts.finish} onPress={finishOnboarding} />
  ) : (
    <>
      <Button label={texts.signIn} onPress={() => navigation.navigate('SignIn')} />
      <Button tone="text" label={texts.skip} onPress={finishOnboarding} />
    </>
  );

  return (
    <StepLayout title={title} text={text} footer={footer}>
      <PointList
        points={[
          { icon: 'cloud-check-outline', ...texts.backup },
          { icon: 'account-multiple-outline', ...texts.helper },
          { icon: 'email-outline', ...texts.password },
        ]}
      />
    </StepLayout>
  );
}
