import { RESUME_DELAY_MS } from '@/domain/perception/cameraAim';
import { analyzeDepth } from '@/domain/perception/depthAnalysis';
import { getLightBearingDeg } from '@/domain/perception/lightState';
import { locateNamedObjects } from '@/domain/perception/namedObjects';
import type { Track } from '@/domain/perception/tracking';
import type { LightReading } from '@/domain/perception/types';
import type { DepthFrame, ObjectFrame } from '@/ports/perception';
import { startAimMonitor } from '@/services/perception/aimMonitor';
import { createDelayedFlag } from '@/services/perception/delayedFlag';
import type { LightAnnouncer } from '@/services/perception/lightAnnouncer';
import { createObstacleAnnouncer } from '@/services/perception/obstacleAnnouncer';
import { createPathAdvisor } from '@/services/perception/pathAdvisor';
import type {
  DetectionStatus,
  PerceptionDependencies,
} from '@/services/perception/perceptionState';

/** Longer than a hand passing the lens, or the exposure settling. */
const OBSCURED_DELAY_MS = 2000;

type Options = {
  lights: LightAnnouncer;
  isRoadsideMode: () => boolean;
  onStatus: (status: DetectionStatus) => void;
  onObstacles: (obstacles: Track[]) => void;
};

/** Passes the frame source's results to the announcers, from its start until `stop`. */
export interface DetectionRun {
  getPitchDeg(): number;
  stop(): void;
}

export function startDetectionRun(
  dependencies: PerceptionDependencies,
  { lights, isRoadsideMode, onStatus, onObstacles }: Options,
): DetectionRun {
  const { adapters, navigationSession } = dependencies;
  const obstacles = createObstacleAnnouncer(dependencies);
  const pathAdvisor = createPathAdvisor(dependencies);
  const obscured = createDelayedFlag(adapters.clock, publishStatus);
  const aim = startAimMonitor(dependencies, publishStatus);
  let sourceStatus: 'starting' | 'on' | 'unavailable' = 'starting';
  let isFrameObscured = false;

  function getStatus(): DetectionStatus {
    if (sourceStatus !== 'on') return sourceStatus;
    if (aim.isTurnedAway()) return 'turnedAway';
    return obscured.getValue() ? 'obscured' : 'on';
  }

  function discardResults(): void {
    obstacles.reset();
    onObstacles([]);
    pathAdvisor.reset();
    lights.discardLight();
  }

  function publishStatus(): void {
    if (getStatus() !== 'on') discardResults();
    onStatus(getStatus());
  }

  function setSourceStatus(status: typeof sourceStatus): void {
    sourceStatus = status;
    publishStatus();
  }

  function handleObjects({ view, boxes, isObscured }: ObjectFrame): void {
    isFrameObscured = isObscured;
    obscured.setInput(isObscured, isObscured ? OBSCURED_DELAY_MS : RESUME_DELAY_MS);
    if (getStatus() !== 'on') return;
    const sightings = locateNamedObjects(view, boxes).filter(({ isOverhead }) => !isOverhead);
    obstacles.addSightings(sightings, isRoadsideMode());
    onObstacles(obstacles.getObstacles());
  }

  function handleDepth({ view, inverseDepth, boxes }: DepthFrame): void {
    // The depth model invents a scene for a blank image.
    if (getStatus() !== 'on' || isFrameObscured) return;
    const { sightings, occupancy } = analyzeDepth(view, inverseDepth, boxes);
    obstacles.addSightings(sightings, false);
    if (obstacles.hasPathObstacle() && !aim.isAimedAway())
      pathAdvisor.addOccupancy(view, occupancy);
    else pathAdvisor.reset();
  }

  function getSearchBearingDeg(): number | null {
    const { walk } = navigationSession.store.getState();
    if (!walk || getStatus() !== 'on') return null;
    // `walk.headingDeg` falls back to an old course, but a standing walker may have turned since.
    return getLightBearingDeg(walk.crossingMode, aim.getCompassDeg() ?? walk.travelHeadingDeg);
  }

  function handleLights(readings: LightReading[]): void {
    if (getSearchBearingDeg() === null) return;
    const { walk } = navigationSession.store.getState();
    lights.addFrame({
      readings,
      directionDeg: walk?.crossingMode?.bearingDeg ?? aim.getCompassDeg(),
    });
  }

  onStatus(getStatus());
  const releaseScreen = adapters.keepScreenAwake();
  const stopFrames = adapters.frameSource.start({
    getPitchDeg: aim.getPitchDeg,
    getLightBearingDeg: getSearchBearingDeg,
    onReady: () => setSourceStatus('on'),
    onFailure: () => setSourceStatus('unavailable'),
    onObjects: handleObjects,
    onDepth: handleDepth,
    onLights: handleLights,
  });

  return {
    getPitchDeg: aim.getPitchDeg,
    stop: () => {
      stopFrames();
      releaseScreen();
      aim.stop();
      obscured.dispose();
      discardResults();
    },
  };
}
