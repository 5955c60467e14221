import { createStore } from 'zustand/vanilla';

import { locateNamedObjects } from '@/domain/perception/namedObjects';
import { findDominantSurfaces } from '@/domain/perception/surfaces';
import type { SceneObservation } from '@/domain/perception/types';
import type { Observable } from '@/ports/core';
import { type DetectionRun, startDetectionRun } from '@/services/perception/detectionRun';
import { createLightAnnouncer } from '@/services/perception/lightAnnouncer';
import type {
  DetectionStatus,
  PerceptionDependencies,
  PerceptionState,
} from '@/services/perception/perceptionState';
import { createStatusAnnouncer } from '@/services/perception/statusAnnouncer';

/** For this long after crossing mode ends, roadside objects are named from farther away. */
const ROADSIDE_DURATION_MS = 10_000;

export type SceneCapture = { jpeg: Uint8Array; observation: SceneObservation };

export interface PerceptionService {
  store: Observable<PerceptionState>;
  /**
   * Returns null without a usable camera picture, and rejects when a model fails.
   * A null `detectorPath` selects the bundled detector.
   */
  captureScene(options: { detectorPath: string | null }): Promise<SceneCapture | null>;
}

export type PerceptionServices = { perception: PerceptionService };

/** Runs detection whenever there is a walk, the app is in the foreground and it may use the camera. */
export async function createPerceptionServices(
  dependencies: PerceptionDependencies,
): Promise<PerceptionServices> {
  const { adapters, navigationSession, permissions } = dependencies;
  const store = createStore<PerceptionState>(() => ({
    status: 'idle',
    light: null,
    obstacles: [],
  }));
  const lights = createLightAnnouncer(dependencies, (light) => store.setState({ light }));
  const announceStatus = createStatusAnnouncer(dependencies);
  let run: DetectionRun | null = null;
  let roadsideEndsAtMs = -Infinity;

  function setStatus(status: DetectionStatus): void {
    if (status === store.getState().status) return;
    store.setState({ status });
    announceStatus(status);
  }

  /** Returns why the camera must not run, or null when it should. */
  function getStoppedStatus(): DetectionStatus | null {
    const { walk } = navigationSession.store.getState();
    if (!walk || walk.status === 'ended') return 'idle';
    if (permissions.store.getState().camera !== 'granted') return 'noPermission';
    return adapters.isForeground.getState() ? null : 'off';
  }

  function updateRun(): void {
    const stoppedStatus = getStoppedStatus();
    if (stoppedStatus) {
      run?.stop();
      run = null;
      setStatus(stoppedStatus);
      return;
    }
    run ??= startDetectionRun(dependencies, {
      lights,
      isRoadsideMode: () => adapters.clock.getNowMs() < roadsideEndsAtMs,
      onStatus: setStatus,
      onObstacles: (obstacles) => store.setState({ obstacles }),
    });
  }

  navigationSession.store.subscribe(({ walk }, { walk: previousWalk }) => {
    const crossingMode = walk && walk.status !== 'ended' ? walk.crossingMode : null;
    if (crossingMode) roadsideEndsAtMs = -Infinity;
    else if (previousWalk?.crossingMode?.phase === 'leaving') {
      roadsideEndsAtMs = adapters.clock.getNowMs() + ROADSIDE_DURATION_MS;
    }
    lights.setCrossingMode(crossingMode);
    updateRun();
  });
  permissions.store.subscribe(updateRun);
  adapters.isForeground.subscribe(updateRun);

  const captureScene: PerceptionService['captureScene'] = async ({ detectorPath }) => {
    const { status } = store.getState();
    if (!run || status === 'unavailable' || status === 'obscured') return null;
    const pitchDeg = run.getPitchDeg();
    const { jpeg, aspectRatio, boxes, surfaceClasses } =
      await adapters.frameSource.captureScene(detectorPath);
    const ts = adapters.clock.getNowMs();
    const objects = locateNamedObjects({ aspectRatio, pitchDeg }, boxes).map(
      ({ label, bearingDeg, distanceM, heightBand, confidence }) => ({
        label,
        bearingDeg,
        distanceM,
        heightBand,
        confidence,
        ts,
      }),
    );
    return { jpeg, observation: { objects, surfaces: findDominantSurfaces(surfaceClasses) } };
  };

  return { perception: { store, captureScene } };
}
