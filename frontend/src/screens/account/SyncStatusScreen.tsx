import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import UnsyncedRoutes from '@/components/account/UnsyncedRoutes';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Screen from '@/components/common/Screen';
import StatusView from '@/components/common/StatusView';
import { useCloseScreen } from '@/hooks/account/useCloseScreen';
import { useSyncOverview } from '@/hooks/account/useSyncOverview';
import { useAccountMutation } from '@/hooks/queries/accountMutations';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { DATE_LOCALES } from '@/i18n/dateLocales';

export default function SyncStatusScreen(): ReactNode {
  const { account, routeRepository } = useServices();
  const { t, language, formatClockTime } = useFormatter();
  const closeScreen = useCloseScreen(useStore(account.store).status !== 'signedIn');
  const { unsyncedRoutes, ...status } = useSyncOverview();
  const { lastSyncedAtMs } = useStore(account.syncStore);
  const { visibleRoutes } = useStore(routeRepository.store);
  const sync = useAccountMutation(account.syncNow);

  const lastSyncedText =
    lastSyncedAtMs === null
      ? t('account.sync.never')
      : t('account.sync.lastSyncedValue', {
          date: format(lastSyncedAtMs, 'PPP', { locale: DATE_LOCALES[language] }),
          time: formatClockTime(lastSyncedAtMs),
        });

  return (
    <Screen
      title={t('account.sync.title')}
      onBack={closeScreen}
      footer={
        <Button
          label={t('account.sync.syncNow')}
          icon="sync"
          isBusy={sync.isPending}
          onPress={() => sync.mutate()}
        />
      }
    >
      <StatusView {...status} isSpoken={!sync.isIdle && !sync.isPending} />
      {unsyncedRoutes.length > 0 && <UnsyncedRoutes routes={unsyncedRoutes} />}
      <Card>
        <ListRow icon="history" title={t('account.sync.lastSynced')} subtitle={lastSyncedText} />
        <ListRow
          icon="map-marker-path"
          title={t('account.sync.syncedRoutes')}
          subtitle={t('account.sync.syncedCount', {
            syncedCount: visibleRoutes.filter(({ isSynced }) => isSynced).length,
            totalCount: visibleRoutes.length,
          })}
        />
      </Card>
    </Screen>
  );
}
