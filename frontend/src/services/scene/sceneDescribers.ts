import { requestDescription } from '@/api/describeApi';
import type { SceneDescriber } from '@/ports/scene';
import type { CoreServices } from '@/services/core/createCoreServices';
import type { PerceptionServices } from '@/services/perception/createPerceptionServices';
import type { LocalModel } from '@/services/scene/localModel';

/** Objects and surfaces come from the phone; the server adds signs or a caption. */
export function createCloudDescriber(
  { perception, httpClient, settings }: CoreServices & PerceptionServices,
  localModel: LocalModel,
): SceneDescriber {
  return {
    describe: async (signal) => {
      const capture = await perception.captureScene({ detectorPath: localModel.getVerifiedUri() });
      if (!capture) return null;
      const { language } = settings.store.getState();
      const caption = await requestDescription(httpClient, {
        jpeg: capture.jpeg,
        language,
        signal,
      });
      return { observation: capture.observation, caption };
    },
  };
}

/** Runs the downloaded detector. Nothing leaves the phone. */
export function createLocalDescriber(
  { perception }: PerceptionServices,
  localModel: LocalModel,
): SceneDescriber {
  return {
    describe: async () => {
      const capture = await perception.captureScene({ detectorPath: localModel.getVerifiedUri() });
      return capture && { observation: capture.observation, caption: '' };
    },
  };
}
