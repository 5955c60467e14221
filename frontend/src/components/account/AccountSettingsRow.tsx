import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

export default function AccountSettingsRow(): ReactNode {
  const navigation = useNavigation();
  const { t } = useFormatter();
  const { status, user } = useStore(useServices().account.store);
  return (
    <ListRow
      icon={status === 'expired' ? 'account-alert' : 'account'}
      tone={status === 'expired' ? 'warning' : 'primary'}
      title={t('account.title')}
      subtitle={status === 'signedIn' ? user?.email : t(`account.${status}.summary`)}
      accessory={<Icon name="chevron-right" />}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
