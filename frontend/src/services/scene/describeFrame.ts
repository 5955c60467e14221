import type { Settings } from '@/domain/settings/settings';
import type { Clock } from '@/ports/core';
import type { FrameDescription, SceneDescriber } from '@/ports/scene';
import { runWithTimeout } from '@/services/scene/abortable';

const DESCRIBE_TIMEOUT_MS = 8000;

export type FrameFailure = 'offline' | 'modelMissing' | 'noCamera' | 'modelFailed';
export type FrameResult = FrameDescription | { failure: FrameFailure };

export type FrameRequest = {
  cloudDescriber: SceneDescriber;
  localDescriber: SceneDescriber;
  source: Settings['describeSource'];
  isOnline: boolean;
  isLocalModelReady: () => boolean;
  clock: Clock;
  signal: AbortSignal;
};

/** Returns null when `describer` fails or times out. */
async function runDescriber(
  describer: SceneDescriber,
  { clock, signal }: FrameRequest,
): Promise<FrameResult | null> {
  try {
    const options = { clock, signal, timeoutMs: DESCRIBE_TIMEOUT_MS };
    const description = await runWithTimeout(options, (taskSignal) =>
      describer.describe(taskSignal),
    );
    return description ?? { failure: 'noCamera' };
  } catch {
    return null;
  }
}

/** The cloud falls back to the local model. The local source never sends a photo to the cloud. */
export async function describeFrame(request: FrameRequest): Promise<FrameResult> {
  const { source, isOnline, signal } = request;
  if (source === 'cloud' && isOnline) {
    const result = await runDescriber(request.cloudDescriber, request);
    if (result) return result;
  }
  if (request.isLocalModelReady() && !signal.aborted) {
    return (await runDescriber(request.localDescriber, request)) ?? { failure: 'modelFailed' };
  }
  return { failure: source === 'local' && isOnline ? 'modelMissing' : 'offline' };
}
