import { createStore } from 'zustand/vanilla';

import type { AnnouncementOutcome } from '@/domain/announcements/announcement';
import { formatFrame, formatSpokenSurroundings } from '@/i18n/scene/formatScene';
import type { Observable } from '@/ports/core';
import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';
import type { FrameResult } from '@/services/scene/describeFrame';
import { lookUpSurroundings, type SurroundingsReport } from '@/services/scene/surroundings';

const KEY_PREFIX = 'scene/';

/** A part is null while it is being prepared. */
export type Description = {
  surroundings: SurroundingsReport | null;
  frame: FrameResult | null;
};

export interface SceneDescription {
  /** Null while the description is closed. */
  store: Observable<Description | null>;
  /** Speaks the surroundings, then the camera frame, then closes. When open, it starts afresh. */
  open(): void;
  close(): void;
  /** Speaks the surroundings alone, also outside a walk. */
  speakSurroundings(): Promise<void>;
}

export function createSceneDescription(
  services: BaseServices & GuidanceServices,
  describeCurrentFrame: (signal: AbortSignal) => Promise<FrameResult>,
): SceneDescription {
  const { announcer, getFormatter, navigationSession } = services;
  const store = createStore<Description | null>(() => null);
  let activeTask: AbortController | null = null;

  function speakPart(part: string, text: string): Promise<AnnouncementOutcome> {
    return new Promise((onFinish) =>
      announcer.announce({
        key: `${KEY_PREFIX}${part}`,
        kind: 'sceneDescription',
        priority: 'information',
        getText: () => text,
        isResumable: true,
        // The walker asked for it, and silence would look like a fault.
        isAudibleWhileCrossing: true,
        onFinish,
      }),
    );
  }

  function closeDescription(): void {
    activeTask?.abort();
    announcer.cancel(KEY_PREFIX);
    store.setState(null, true);
  }

  function startTask(): AbortSignal {
    closeDescription();
    activeTask = new AbortController();
    return activeTask.signal;
  }

  async function describeScene(signal: AbortSignal): Promise<void> {
    const pendingFrame = describeCurrentFrame(signal).then((frame) => {
      if (!signal.aborted) store.setState({ frame });
      return frame;
    });
    const surroundings = await lookUpSurroundings(services, signal);
    if (signal.aborted) return;
    store.setState({ surroundings });
    await speakPart('surroundings', formatSpokenSurroundings(getFormatter(), surroundings));

    const frame = await pendingFrame;
    if (signal.aborted) return;
    const outcome = await speakPart('frame', formatFrame(getFormatter(), frame));
    // When speech has failed, the text stays on the screen for the screen reader.
    if (!signal.aborted && outcome !== 'failed') closeDescription();
  }

  navigationSession.store.subscribe(({ walk }) => {
    if (!walk && store.getState()) closeDescription();
  });

  return {
    store,
    close: closeDescription,
    open: () => {
      const signal = startTask();
      store.setState({ surroundings: null, frame: null }, true);
      void describeScene(signal);
    },
    speakSurroundings: async () => {
      const signal = startTask();
      const report = await lookUpSurroundings(services, signal);
      if (signal.aborted) return;
      await speakPart('surroundings', formatSpokenSurroundings(getFormatter(), report));
    },
  };
}
