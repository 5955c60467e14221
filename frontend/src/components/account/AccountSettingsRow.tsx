import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import LinkRow from '@/components/common/LinkRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

export default function AccountSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const { t } = useFormatter();
  const { status, user } = useStore(useServices().account.store);
  return (
    <LinkRow
      icon={status === 'expired' ? 'account-alert' : 'account'}
      tone={status === 'expired' ? 'warning' : 'primary'}
      title={t('account.title')}
      subtitle={status === 'signedIn' ? user?.email : t(`account.${status}.summary`)}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
