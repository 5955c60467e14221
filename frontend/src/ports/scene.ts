import type { SceneObservation } from '@/domain/perception/types';
import type { HeadMotionSource } from '@/ports/headMotion';
import type { ModelFileStore } from '@/ports/modelFiles';
import type { SpeechRecognizer } from '@/ports/speechRecognizer';

export type FrameDescription = {
  observation: SceneObservation;
  /** Finished sentences in the user's language, such as the signs in view; empty for none. */
  caption: string;
};

export interface SceneDescriber {
  /** Describes the current camera frame. Resolves to null when there is no frame. */
  describe(signal: AbortSignal): Promise<FrameDescription | null>;
}

export type SceneAdapters = {
  headMotion: HeadMotionSource;
  modelFiles: ModelFileStore;
  speechRecognizer: SpeechRecognizer;
};
