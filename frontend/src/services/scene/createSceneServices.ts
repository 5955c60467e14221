import modelManifest from '@/domain/perception/modelManifest.json';
import type { BaseServices } from '@/services/createBaseServices';
import { connectWalkGestures } from '@/services/gestures/connectWalkGestures';
import { createHeadGestures, type HeadGestures } from '@/services/gestures/headGestures';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import type { PerceptionServices } from '@/services/perception/createPerceptionServices';
import type { RouteServices } from '@/services/routes/createRouteServices';
import { announceDownloadStatus } from '@/services/scene/announceDownloadStatus';
import { describeFrame } from '@/services/scene/describeFrame';
import { createLocalModel, type LocalModel } from '@/services/scene/localModel';
import { createCloudDescriber, createLocalDescriber } from '@/services/scene/sceneDescribers';
import { createSceneDescription, type SceneDescription } from '@/services/scene/sceneDescription';
import { createVoiceCommands, type VoiceCommands } from '@/services/voice/voiceCommands';
import { createVoiceInput, type VoiceInput } from '@/services/voice/voiceInput';

export type SceneServices = {
  localModel: LocalModel;
  sceneDescription: SceneDescription;
  headGestures: HeadGestures;
  voiceInput: VoiceInput;
  voiceCommands: VoiceCommands;
};

export async function createSceneServices(
  services: BaseServices & GuidanceServices & RouteServices & PerceptionServices,
): Promise<SceneServices> {
  const { adapters, settings } = services;
  const localModel = await createLocalModel(adapters, modelManifest.sceneDetector);
  announceDownloadStatus(services, localModel);
  const cloudDescriber = createCloudDescriber(services, localModel);
  const localDescriber = createLocalDescriber(services, localModel);
  const sceneDescription = createSceneDescription(services, (signal) =>
    describeFrame({
      cloudDescriber,
      localDescriber,
      source: settings.store.getState().describeSource,
      isOnline: adapters.isOnline.getState(),
      isLocalModelReady: () => localModel.getVerifiedUri() !== null,
      clock: adapters.clock,
      signal,
    }),
  );

  const headGestures = createHeadGestures(services);
  connectWalkGestures({ ...services, headGestures, sceneDescription });

  const voiceInput = createVoiceInput(services);
  const voiceCommands = createVoiceCommands({ ...services, sceneDescription, voiceInput });
  return { localModel, sceneDescription, headGestures, voiceInput, voiceCommands };
}
