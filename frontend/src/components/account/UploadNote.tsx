import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import { normalizeEmail } from '@/domain/sync/credentials';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

type Props = { email: string };

/** Says what signing in as `email` does to the routes on this phone. */
export default function UploadNote({ email }: Props): ReactNode {
  const { t } = useFormatter();
  const user = useStore(useServices().account.store, (state) => state.user);
  const isSwitching = user !== null && user.email !== normalizeEmail(email);
  return (
    <Card>
      {isSwitching ? (
        <ListRow
          icon="account-switch"
          tone="warning"
          title={t('account.signIn.switchTitle')}
          subtitle={t('account.signIn.switchNote', { email: user.email })}
        />
      ) : (
        <ListRow
          icon="cloud-upload-outline"
          title={t('account.signIn.uploadTitle')}
          subtitle={t('account.signIn.uploadNote')}
        />
      )}
    </Card>
  );
}
