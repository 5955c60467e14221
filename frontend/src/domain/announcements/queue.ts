import {
  type Announcement,
  type Earcon,
  PRIORITIES,
  type Priority,
} from '@/domain/announcements/announcement';

/** A turn prompt that has waited this long goes ahead of the next obstacle in a series. */
const MAX_TURN_PROMPT_WAIT_MS = 1500;
/** After this much silence an earcon leads the words, whose start would otherwise be missed. */
const MIN_SILENCE_MS = 2000;

export type QueueItem = {
  announcement: Announcement;
  queuedAtMs: number;
  /** An obstacle's earcon sounds while its words still wait. */
  hasPlayedEarcon: boolean;
  /** Where an interrupted announcement continues. */
  resumePoint: { sentenceIndex: number; sentenceCount: number } | null;
};

export type SelectionContext = {
  nowMs: number;
  isCrossing: boolean;
  /** The priority of the announcement that has just been spoken to its end. */
  previousPriority: Priority | null;
};

export function isObstacle(priority: Priority | null): boolean {
  return priority === 'hangingObstacle' || priority === 'pathObstacle';
}

export function isMoreUrgent(priority: Priority, otherPriority: Priority): boolean {
  return PRIORITIES.indexOf(priority) < PRIORITIES.indexOf(otherPriority);
}

export function isAudible(announcement: Announcement, isCrossing: boolean): boolean {
  return !isCrossing || announcement.isAudibleWhileCrossing === true;
}

export function isExpired({ announcement }: QueueItem, nowMs: number): boolean {
  return announcement.expiresAtMs !== undefined && nowMs > announcement.expiresAtMs;
}

/** Adds `item`. It takes over the position and waiting time of an item with the same key. */
export function enqueueItem(queue: readonly QueueItem[], item: QueueItem): QueueItem[] {
  const index = queue.findIndex(({ announcement }) => announcement.key === item.announcement.key);
  if (index === -1) return [...queue, item];
  return queue.map((queuedItem, queuedIndex) =>
    queuedIndex === index ? { ...item, queuedAtMs: queuedItem.queuedAtMs } : queuedItem,
  );
}

/** Returns the most urgent audible item, the earliest among equals. */
export function selectNextItem(
  queue: readonly QueueItem[],
  { nowMs, isCrossing, previousPriority }: SelectionContext,
): QueueItem | undefined {
  const audibleItems = queue.filter(({ announcement }) => isAudible(announcement, isCrossing));
  const turnPrompts = audibleItems.filter((item) => item.announcement.priority === 'turnPrompt');
  const isStarving = turnPrompts.some((item) => nowMs - item.queuedAtMs >= MAX_TURN_PROMPT_WAIT_MS);
  if (isStarving && isObstacle(previousPriority)) return turnPrompts[0];

  return PRIORITIES.map((priority) =>
    audibleItems.find(({ announcement }) => announcement.priority === priority),
  ).find((item) => item !== undefined);
}

/** Whether `waiting` stops `speaking` within a sentence. Otherwise it waits for the sentence's end. */
export function canCutSentence(waiting: Priority, speaking: Priority): boolean {
  if (speaking === 'turnPrompt' || !isMoreUrgent(waiting, speaking)) return false;
  return isObstacle(waiting) || (waiting === 'turnPrompt' && speaking === 'information');
}

export function canResume({ priority, isResumable }: Announcement): boolean {
  return priority === 'turnPrompt' || isResumable === true;
}

/** Returns the first sentence to speak. A text whose structure has changed starts again. */
export function getStartIndex({ resumePoint }: QueueItem, sentenceCount: number): number {
  return resumePoint?.sentenceCount === sentenceCount ? resumePoint.sentenceIndex : 0;
}

/** Returns the earcon that sounds before the words of `item`. `silenceMs` has passed since speech. */
export function selectLeadEarcon(item: QueueItem, silenceMs: number): Earcon | null {
  const { earcon, priority } = item.announcement;
  if (earcon && !item.hasPlayedEarcon) return earcon;
  if (isObstacle(priority) && item.hasPlayedEarcon) return null;
  return priority === 'turnPrompt' || silenceMs >= MIN_SILENCE_MS ? 'notice' : null;
}
