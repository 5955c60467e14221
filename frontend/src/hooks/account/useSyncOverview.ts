import { useStore } from 'zustand';

import type { IconName } from '@/components/common/Icon';
import type { RouteSummary } from '@/domain/routes/routeSummary';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { getSyncStatus, type SyncStatus } from '@/services/account/syncState';
import type { Tone } from '@/styles/theme';

const APPEARANCES: Record<SyncStatus, { icon: IconName; tone: Tone }> = {
  syncing: { icon: 'cloud-sync-outline', tone: 'primary' },
  synced: { icon: 'cloud-check-outline', tone: 'primary' },
  refused: { icon: 'cloud-alert-outline', tone: 'warning' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  serverFailure: { icon: 'cloud-clock-outline', tone: 'warning' },
  storageFailure: { icon: 'cellphone-remove', tone: 'warning' },
};

type SyncOverview = {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Deleted routes included. */
  unsyncedRoutes: RouteSummary[];
};

export function useSyncOverview(): SyncOverview {
  const { account, routeRepository } = useServices();
  const { t } = useFormatter();
  const { summaries, ownerId } = useStore(routeRepository.store);
  const status = useStore(account.syncStore, getSyncStatus);
  return {
    ...APPEARANCES[status],
    title: t(`account.sync.states.${status}.title`),
    message: t(`account.sync.states.${status}.message`),
    unsyncedRoutes: summaries.filter((route) => route.ownerId === ownerId && !route.isSynced),
  };
}
