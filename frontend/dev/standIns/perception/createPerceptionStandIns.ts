import { createElement } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Tilt } from '@/domain/perception/cameraAim';
import type { PerceptionAdapters } from '@/ports/perception';
import type { Environment } from '@dev/standIns/environment';
import ScenePicture from '@dev/standIns/perception/ScenePicture';
import {
  createScriptedFrameSource,
  type ScriptedFrameSource,
} from '@dev/standIns/perception/scriptedFrameSource';

export type PerceptionStandIns = PerceptionAdapters & {
  frameSource: ScriptedFrameSource;
  tilt: StoreApi<Tilt>;
  isScreenKeptAwake: StoreApi<boolean>;
};

export function createPerceptionStandIns({ clock }: Environment): PerceptionStandIns {
  const frameSource = createScriptedFrameSource(clock);
  const tilt = createStore<Tilt>(() => ({ pitchDeg: 0, rollDeg: 0 }));
  const isScreenKeptAwake = createStore<boolean>(() => false);
  return {
    frameSource,
    CameraPreview: () => createElement(ScenePicture, { scene: frameSource.scene }),
    tilt,
    watchTilt: (listener) => {
      listener(tilt.getState());
      return tilt.subscribe(listener);
    },
    isScreenKeptAwake,
    keepScreenAwake: () => {
      isScreenKeptAwake.setState(true, true);
      return () => isScreenKeptAwake.setState(false, true);
    },
  };
}
