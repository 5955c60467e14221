import type {
  Announcement,
  AnnouncementOutcome,
  Priority,
} from '@/domain/announcements/announcement';
import {
  canCutSentence,
  canResume,
  enqueueItem,
  isAudible,
  isExpired,
  isMoreUrgent,
  isObstacle,
  type QueueItem,
  selectLeadEarcon,
  selectNextItem,
} from '@/domain/announcements/queue';
import {
  type Playback,
  type PlaybackContext,
  playEarcon,
  startPlayback,
} from '@/services/audio/playback';

export type OutputConditions = { isCrossing: boolean; isHeld: boolean };

type UpdateCause = { isBetweenSentences?: boolean; previousPriority?: Priority | null };

/** Plays queued announcements one at a time, by the policy in `domain/announcements/queue`. */
export interface Scheduler {
  enqueue(announcement: Announcement): void;
  cancel(keyPrefix: string): void;
  /** Drops the queue and stops speech at once. */
  clear(): void;
  /** Applies expiry and a change of the conditions. */
  update(): void;
  isIdle(): boolean;
}

export function createScheduler(
  context: PlaybackContext,
  getConditions: () => OutputConditions,
): Scheduler {
  const { adapters, audioClock } = context;
  /** Outcomes are reported once the state is consistent, because a callback may announce again. */
  const reports: { item: QueueItem; outcome: AnnouncementOutcome }[] = [];
  let queue: QueueItem[] = [];
  let playback: Playback | null = null;
  let canceledPlayback: Playback | null = null;
  let speechEndedAtMs = -Infinity;
  let isUpdating = false;

  function dropItems(shouldDrop: (item: QueueItem) => boolean): void {
    queue.filter(shouldDrop).forEach((item) => reports.push({ item, outcome: 'dropped' }));
    queue = queue.filter((item) => !shouldDrop(item));
  }

  function stopPlayback(current: Playback): void {
    playback = null;
    const item = current.stop();
    const isReplaced = queue.some(({ announcement }) => announcement.key === item.announcement.key);
    const canContinue = !current.hasStartedSpeech() || canResume(item.announcement);
    if (canContinue && !isReplaced && current !== canceledPlayback) queue = [item, ...queue];
    else reports.push({ item, outcome: 'dropped' });
  }

  function selectNext(previousPriority: Priority | null = null): QueueItem | undefined {
    const { isCrossing } = getConditions();
    const nowMs = audioClock.getNowMs();
    dropItems((item) => isExpired(item, nowMs));
    return selectNextItem(queue, { nowMs, isCrossing, previousPriority });
  }

  function shouldStop(current: Playback, isBetweenSentences: boolean): boolean {
    const { isCrossing, isHeld } = getConditions();
    const { announcement } = current.item;
    const isTurnPrompt = announcement.priority === 'turnPrompt';
    const waitingPriority = selectNext()?.announcement.priority;
    if (isHeld) return true;
    if (current === canceledPlayback) {
      return !isTurnPrompt || isBetweenSentences || !current.hasStartedSpeech();
    }
    // A turn prompt is completed at the kerb, because its end may say what follows the crossing.
    if (!isTurnPrompt && !isAudible(announcement, isCrossing)) return true;
    if (waitingPriority === undefined) return false;
    if (isBetweenSentences && canResume(announcement)) {
      return isMoreUrgent(waitingPriority, announcement.priority);
    }
    return canCutSentence(waitingPriority, announcement.priority);
  }

  function playAnnouncement(item: QueueItem): void {
    queue = queue.filter((queuedItem) => queuedItem !== item);
    const text = item.announcement.getText();
    if (text === null) {
      reports.push({ item, outcome: 'dropped' });
      return;
    }
    playback = startPlayback(context, {
      item,
      text,
      leadEarcon: selectLeadEarcon(item, audioClock.getNowMs() - speechEndedAtMs),
      onSentenceBoundary: () => updateSchedule({ isBetweenSentences: true }),
      onEnd: (outcome) => {
        playback = null;
        speechEndedAtMs = audioClock.getNowMs();
        reports.push({ item, outcome });
        updateSchedule({ previousPriority: item.announcement.priority });
      },
    });
  }

  function playWaitingObstacleEarcons(): void {
    // Over another obstacle an earcon would mask a warning that is at least as urgent.
    const current = playback?.item.announcement;
    if (current?.earcon && isObstacle(current.priority)) return;
    queue = queue.map((item) => {
      const { earcon, priority } = item.announcement;
      if (!earcon || item.hasPlayedEarcon || !isObstacle(priority)) return item;
      playEarcon(context, earcon, item.announcement);
      return { ...item, hasPlayedEarcon: true };
    });
  }

  function updateSchedule({
    isBetweenSentences = false,
    previousPriority = null,
  }: UpdateCause = {}): void {
    if (isUpdating) return;
    isUpdating = true;
    try {
      if (playback && shouldStop(playback, isBetweenSentences)) stopPlayback(playback);
      let nextItem = selectNext(previousPriority);
      while (nextItem && !playback && !getConditions().isHeld) {
        playAnnouncement(nextItem);
        nextItem = selectNext(previousPriority);
      }
      playWaitingObstacleEarcons();
      adapters.audioOutput.setDucking(playback !== null);
    } finally {
      isUpdating = false;
    }
    reports.splice(0).forEach(({ item, outcome }) => item.announcement.onFinish?.(outcome));
  }

  return {
    enqueue: (announcement) => {
      const replacedItem = queue.find((item) => item.announcement.key === announcement.key);
      if (replacedItem) reports.push({ item: replacedItem, outcome: 'dropped' });
      const queuedAtMs = audioClock.getNowMs();
      const item = { announcement, queuedAtMs, hasPlayedEarcon: false, resumePoint: null };
      queue = enqueueItem(queue, item);
      updateSchedule();
    },
    cancel: (keyPrefix) => {
      dropItems(({ announcement }) => announcement.key.startsWith(keyPrefix));
      if (playback?.item.announcement.key.startsWith(keyPrefix)) canceledPlayback = playback;
      updateSchedule();
    },
    clear: () => {
      if (playback) stopPlayback(playback);
      dropItems(() => true);
      updateSchedule();
    },
    update: () => updateSchedule(),
    isIdle: () => playback === null,
  };
}
