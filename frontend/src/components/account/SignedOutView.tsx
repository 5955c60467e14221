import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import ConfirmedActionRow from '@/components/account/ConfirmedActionRow';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import StatusView from '@/components/common/StatusView';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

export default function SignedOutView(): ReactNode {
  const { account } = useServices();
  const { t } = useFormatter();
  const { status, user } = useStore(account.store);
  const isExpired = status === 'expired';

  if (!user) {
    return (
      <>
        <StatusView
          icon="cloud-lock-outline"
          title={t('account.signedOut.title')}
          message={t('account.signedOut.message')}
        />
        <Card>
          <ListRow
            icon="backup-restore"
            title={t('account.signedOut.backupTitle')}
            subtitle={t('account.signedOut.backupMessage')}
          />
          <ListRow
            icon="account-multiple"
            title={t('account.signedOut.helperTitle')}
            subtitle={t('account.signedOut.helperMessage')}
          />
        </Card>
      </>
    );
  }

  return (
    <>
      <StatusView
        icon={isExpired ? 'account-alert-outline' : 'account-off-outline'}
        tone={isExpired ? 'warning' : 'primary'}
        title={t(isExpired ? 'account.expired.title' : 'account.signedOut.keptTitle')}
        message={t('account.signedOut.keptMessage', { email: user.email })}
      />
      <Card>
        <ConfirmedActionRow
          icon="cellphone-remove"
          title={t('account.removeRoutes.action')}
          question={t('account.removeRoutes.title')}
          message={t('account.removeRoutes.message', { email: user.email })}
          successText={t('account.removeRoutes.success')}
          onConfirm={account.removeLocalRoutes}
        />
      </Card>
    </>
  );
}
