import type { Announcement, Beacon, Utterance } from '@/domain/announcements/announcement';
import type { Observable, Unsubscribe } from '@/ports/core';

export type AnnouncerState = {
  /** The latest utterance, which stays after it has been spoken. */
  latestUtterance: Utterance | null;
  isSpeaking: boolean;
};

/** The one owner of all speech, earcons and vibration. */
export interface Announcer {
  store: Observable<AnnouncerState>;
  announce(announcement: Announcement): void;
  /** Drops the announcements whose key starts with `keyPrefix`. A turn prompt ends its sentence. */
  cancel(keyPrefix: string): void;
  /** Holds announcements without `isAudibleWhileCrossing`, and the beacon. */
  setCrossing(isCrossing: boolean): void;
  setBeacon(beacon: Beacon | null): void;
  /** Keeps the audio output open, and so the app awake, until the result is called. */
  keepOutputOpen(): Unsubscribe;
  /** Silences output, as for dictation, until the result is called. Urgent earcons still sound. */
  holdSpeech(): Unsubscribe;
  /** Checks timeouts. Called on every fix, because timers stop while the screen is locked. */
  tick(): void;
  /** Notifies after a phone call, which drops the queue, and after headphones disconnect. */
  watchResume(listener: () => void): Unsubscribe;
  /** Notifies about once a second while the output is open, without a JavaScript timer. */
  watchHeartbeat(listener: () => void): Unsubscribe;
}
