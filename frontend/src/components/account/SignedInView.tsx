import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import ConfirmedActionRow from '@/components/account/ConfirmedActionRow';
import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import ListRow from '@/components/common/ListRow';
import { useSyncOverview } from '@/hooks/account/useSyncOverview';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Props = { email: string };

export default function SignedInView({ email }: Props): ReactNode {
  const navigation = useNavigation();
  const { account } = useServices();
  const { t } = useFormatter();
  const { icon, tone, title, unsyncedRoutes } = useSyncOverview();

  return (
    <>
      <Card>
        <ListRow icon="account" tone="solid" title={t('account.signedIn')} subtitle={email} />
        <LinkRow
          icon={icon}
          tone={tone}
          title={t('account.sync.title')}
          subtitle={title}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </Card>
      <Card>
        <ConfirmedActionRow
          icon="logout"
          title={t('account.signOut.action')}
          question={t('account.signOut.title')}
          message={
            unsyncedRoutes.length > 0
              ? t('account.signOut.unsyncedMessage', { count: unsyncedRoutes.length })
              : t('account.signOut.message')
          }
          successText={t('account.signOut.success')}
          onConfirm={account.signOut}
        />
        <ConfirmedActionRow
          icon="delete-forever-outline"
          tone="danger"
          title={t('account.delete.action')}
          subtitle={t('account.delete.subtitle')}
          question={t('account.delete.title')}
          message={t('account.delete.message', { email })}
          successText={t('account.delete.success')}
          onConfirm={account.deleteAccount}
        />
      </Card>
    </>
  );
}
