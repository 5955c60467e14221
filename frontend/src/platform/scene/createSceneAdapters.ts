import { createHeadphoneMotion } from '@/platform/scene/headphoneMotion';
import { createModelFileStore } from '@/platform/scene/modelFileStore';
import { createSpeechRecognizer } from '@/platform/scene/speechRecognizer';
import type { SceneAdapters } from '@/ports/scene';

export function createSceneAdapters(): SceneAdapters {
  return {
    headMotion: createHeadphoneMotion(),
    modelFiles: createModelFileStore(),
    speechRecognizer: createSpeechRecognizer(),
  };
}
