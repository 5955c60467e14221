/** From most to least urgent. */
export const PRIORITIES = [
  'hangingObstacle',
  'pathObstacle',
  'turnPrompt',
  'object',
  'information',
] as const;

export type Priority = (typeof PRIORITIES)[number];

/** Each earcon has a vibration pattern of the same name. */
export type Earcon =
  | 'turnLeft'
  | 'turnRight'
  | 'confirm'
  | 'crossing'
  | 'offRoute'
  | 'arrival'
  | 'hazard'
  | 'obstacle'
  | 'hangingObstacle'
  | 'notice'
  | 'speechFailure';

/** `pan` is -1 (left) to 1 (right); `gain` is 0 to 1. */
export type SpatialPosition = { pan: number; gain: number };

export type AnnouncementOutcome = 'spoken' | 'dropped' | 'failed';

export type Announcement = {
  /** A queued announcement with the same key is replaced. */
  key: string;
  kind: string;
  priority: Priority;
  /**
   * Called when the announcement leaves the queue, so that distances are current.
   * Null drops it as stale; an empty string plays the earcon alone.
   */
  getText: () => string | null;
  earcon?: Earcon;
  position?: SpatialPosition;
  expiresAtMs?: number;
  /** Announcements without this flag are held while the walker is crossing. */
  isAudibleWhileCrossing?: boolean;
  /** Continues from the interrupted sentence after a more urgent announcement. */
  isResumable?: boolean;
  /** The route steps that this announcement covers. */
  stepIndexes?: number[];
  onFinish?: (outcome: AnnouncementOutcome) => void;
};

/** A repeating pulse towards a target. */
export type Beacon = { pan: number; intervalMs: number };

/** The words of an announcement, or what remains of them after an interruption. */
export type Utterance = { kind: string; text: string; stepIndexes: number[]; startedAtMs: number };

export const CENTER_POSITION: SpatialPosition = { pan: 0, gain: 1 };
