import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CameraView, LightColor, Side } from '@/domain/perception/types';
import type { Clock, Unsubscribe } from '@/ports/core';
import type { FrameListener, FrameSource } from '@/ports/perception';
import { BLANK_JPEG } from '@dev/standIns/perception/blankJpeg';
import {
  renderBoxes,
  renderDepth,
  renderSurfaces,
  type ScriptedObject,
} from '@dev/standIns/perception/scriptedScene';

const FRAME_INTERVAL_MS = 200;
/** Frames go on for this long after the scene has emptied, so that its tracks expire. */
const SETTLE_MS = 2000;
const PASSED_DISTANCE_M = 0.5;
const LIGHT_DISTANCE_M = 12;
export const PORTRAIT_VIEW: CameraView = { aspectRatio: 3 / 4, pitchDeg: 0 };

export type ScriptedScene = {
  objects: ScriptedObject[];
  /** The objects come nearer at this speed, and are removed once passed. */
  approachSpeedMps: number;
  roadSides: Side[];
  light: LightColor | null;
  isCovered: boolean;
  hasFailed: boolean;
};

export type ScriptedFrameSource = FrameSource & {
  scene: StoreApi<ScriptedScene>;
  /** The running camera's listener, to which a test can also give recorded model output. */
  getListener(): FrameListener | null;
};

/**
 * Renders a scene as model output, so that the shipped post-processing runs on it. An empty scene
 * sends no frames, which keeps long simulated walks fast.
 */
export function createScriptedFrameSource(clock: Clock): ScriptedFrameSource {
  const scene = createStore<ScriptedScene>(() => ({
    objects: [],
    approachSpeedMps: 0,
    roadSides: [],
    light: null,
    isCovered: false,
    hasFailed: false,
  }));
  let listener: FrameListener | null = null;
  let cancelFrame: Unsubscribe | null = null;
  let changedAtMs = -Infinity;

  function moveObjects({ objects, approachSpeedMps }: ScriptedScene): void {
    const stepM = (approachSpeedMps * FRAME_INTERVAL_MS) / 1000;
    const movedObjects = objects.map((object) => ({
      ...object,
      forwardM: object.forwardM - stepM,
    }));
    scene.setState({
      objects: movedObjects.filter(({ forwardM }) => forwardM > PASSED_DISTANCE_M),
    });
  }

  function emitFrame(): void {
    cancelFrame = null;
    const { objects, light, isCovered, hasFailed } = scene.getState();
    if (!listener || hasFailed) return;
    const view = PORTRAIT_VIEW;
    const boxes = isCovered ? [] : renderBoxes(view, objects);
    listener.onObjects({ view, boxes, isObscured: isCovered });
    listener.onDepth({ view, boxes, inverseDepth: renderDepth(view, objects) });
    if (listener.getLightBearingDeg() !== null) {
      listener.onLights(
        light && !isCovered ? [{ color: light, confidence: 0.9, distanceM: LIGHT_DISTANCE_M }] : [],
      );
    }
    if (objects.length > 0 || light || isCovered) moveObjects(scene.getState());
    else if (clock.getNowMs() - changedAtMs < SETTLE_MS) scheduleFrame();
  }

  function scheduleFrame(): void {
    cancelFrame ??= clock.setTimer(emitFrame, FRAME_INTERVAL_MS);
  }

  function reportHealth(): void {
    if (scene.getState().hasFailed) listener?.onFailure();
    else listener?.onReady();
  }

  scene.subscribe(({ hasFailed }, previous) => {
    if (hasFailed !== previous.hasFailed) reportHealth();
    changedAtMs = clock.getNowMs();
    scheduleFrame();
  });

  return {
    scene,
    getListener: () => listener,
    start: (nextListener) => {
      listener = nextListener;
      void Promise.resolve().then(reportHealth);
      scheduleFrame();
      return () => (listener = null);
    },
    readSurfaces: async () => renderSurfaces(scene.getState().roadSides),
    captureScene: async () => ({
      aspectRatio: PORTRAIT_VIEW.aspectRatio,
      boxes: renderBoxes(PORTRAIT_VIEW, scene.getState().objects),
      surfaceClasses: renderSurfaces(scene.getState().roadSides).classes,
      jpeg: BLANK_JPEG,
    }),
  };
}
