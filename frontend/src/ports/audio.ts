import type { SpatialPosition } from '@/domain/announcements/announcement';
import type { Language } from '@/domain/settings/settings';

export type SpeechOptions = { language: Language; rate: number };

export interface SpeechOutput {
  /** Resolves when speech ends or is stopped. It may never settle after a phone call. */
  speak(text: string, options: SpeechOptions): Promise<void>;
  stop(): void;
}

export interface PannedSpeechOutput {
  /** Rejects before any sound when panned speech is unavailable. */
  speak(text: string, options: SpeechOptions, position: SpatialPosition): Promise<void>;
  stop(): void;
}

export type AudioAdapters = { speech: SpeechOutput; pannedSpeech: PannedSpeechOutput };
