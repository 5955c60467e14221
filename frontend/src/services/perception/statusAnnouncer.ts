import type {
  DetectionStatus,
  PerceptionDependencies,
} from '@/services/perception/perceptionState';

const KEY = 'detectionStatus';

type Notice = Exclude<DetectionStatus, 'idle' | 'starting' | 'noPermission'>;

/**
 * Returns a function that speaks each loss of detection, so that silence never passes for a clear
 * path, and each return from one. A walk begins with detection expected, so that is not spoken.
 */
export function createStatusAnnouncer({
  announcer,
  getFormatter,
}: PerceptionDependencies): (status: DetectionStatus) => void {
  let latestNotice: Notice = 'on';

  function announceNotice(notice: Notice): void {
    announcer.announce({
      key: KEY,
      kind: KEY,
      priority: 'object',
      isAudibleWhileCrossing: true,
      isResumable: true,
      getText: () => getFormatter().t(`perception.notice.${notice}`),
    });
  }

  return (status) => {
    if (status === 'idle') {
      latestNotice = 'on';
      return announcer.cancel(KEY);
    }
    if (status === 'starting') return;
    const notice = status === 'noPermission' ? 'unavailable' : status;
    if (notice === latestNotice) return;
    latestNotice = notice;
    announceNotice(notice);
  };
}
