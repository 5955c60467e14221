import type { Earcon, SpatialPosition, Utterance } from '@/domain/announcements/announcement';
import type { Language } from '@/domain/settings/settings';
import type { Unsubscribe } from '@/ports/core';

export type SpeechOptions = {
  language: Language;
  rate: number;
  /** The utterance that the sentence is part of. */
  utterance: Utterance;
};

export interface SpeechOutput {
  /** Resolves when speech ends or is stopped. It may never settle after a phone call. */
  speak(sentence: string, options: SpeechOptions): Promise<void>;
  stop(): void;
  hasVoice(language: Language): Promise<boolean>;
}

export interface PannedSpeechOutput {
  /** Rejects before any sound when panned speech is unavailable. */
  speak(sentence: string, options: SpeechOptions, position: SpatialPosition): Promise<void>;
  stop(): void;
}

/** An interruption is a phone call, an alarm or the voice assistant. */
export type AudioEvent = 'interruptionBegan' | 'interruptionEnded' | 'headphonesDisconnected';

/** The audio session and the stream that sounds are mixed into. */
export interface AudioOutput {
  /** Starts the stream, or restarts it after an interruption. Resolves false during a call. */
  open(): Promise<boolean>;
  close(): void;
  /** Shares the session with the microphone until the next `open`. */
  allowRecording(): void;
  /** Lowers the volume of other apps. */
  setDucking(isDucking: boolean): void;
  playEarcon(earcon: Earcon, position: SpatialPosition): void;
  playBeaconPulse(pan: number): void;
  /** A timer on the stream's clock. It runs while the screen is locked, but only while open. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
  watchEvents(listener: (event: AudioEvent) => void): Unsubscribe;
}

export interface Haptics {
  vibrate(earcon: Earcon): void;
}

export type AudioAdapters = {
  speech: SpeechOutput;
  pannedSpeech: PannedSpeechOutput;
  audioOutput: AudioOutput;
  haptics: Haptics;
};
