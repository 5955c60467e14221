import type { AudioOutput } from '@/ports/audio';

/** How the app shares the audio with calls and other apps, which differs by platform. */
export type AudioSession = Pick<AudioOutput, 'allowRecording' | 'setDucking' | 'watchEvents'> & {
  /** Resolves false during a call. */
  activate(): Promise<boolean>;
  deactivate(): Promise<void>;
};
