import type { Environment } from '@dev/standIns/environment';
import {
  createHeadMotionStandIn,
  type HeadMotionStandIn,
} from '@dev/standIns/scene/headMotionStandIn';
import {
  createModelFilesStandIn,
  type ModelFilesStandIn,
} from '@dev/standIns/scene/modelFilesStandIn';
import {
  createSpeechRecognizerStandIn,
  type SpeechRecognizerStandIn,
} from '@dev/standIns/scene/speechRecognizerStandIn';

export type SceneStandIns = {
  headMotion: HeadMotionStandIn;
  modelFiles: ModelFilesStandIn;
  speechRecognizer: SpeechRecognizerStandIn;
};

export function createSceneStandIns({ clock }: Environment): SceneStandIns {
  return {
    headMotion: createHeadMotionStandIn(),
    modelFiles: createModelFilesStandIn(clock),
    speechRecognizer: createSpeechRecognizerStandIn(),
  };
}
