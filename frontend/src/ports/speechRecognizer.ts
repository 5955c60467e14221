import type { Language } from '@/domain/settings/settings';

export type RecognitionFailure = 'noSpeech' | 'permission' | 'network' | 'language' | 'unavailable';
export type RecognitionResult = { text: string } | { failure: RecognitionFailure };

export type RecognitionRequest = {
  language: Language;
  /** Phrases that the speaker is likely to say. */
  hints: string[];
  /** Aborting closes the microphone; the result is what has been heard until then. */
  signal: AbortSignal;
  onPartialText(text: string): void;
};

export interface SpeechRecognizer {
  /** Listens for one utterance. It resolves with the audio session restored, and never rejects. */
  recognize(request: RecognitionRequest): Promise<RecognitionResult>;
}
