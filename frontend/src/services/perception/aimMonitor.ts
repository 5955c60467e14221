import {
  type Aim,
  appendCourse,
  isAimedAway,
  RESUME_DELAY_MS,
  TURN_AWAY_DELAY_MS,
} from '@/domain/perception/cameraAim';
import { createDelayedFlag } from '@/services/perception/delayedFlag';
import type { PerceptionDependencies } from '@/services/perception/perceptionState';

/** Follows where the camera points, for one walk in the foreground. */
export interface AimMonitor {
  getPitchDeg(): number;
  /** Null while the compass is unreliable. */
  getCompassDeg(): number | null;
  isTurnedAway(): boolean;
  /** Also true in the moments before a turned camera counts as turned away. */
  isAimedAway(): boolean;
  stop(): void;
}

export function startAimMonitor(
  { adapters, navigationSession }: PerceptionDependencies,
  onChange: () => void,
): AimMonitor {
  const turnedAway = createDelayedFlag(adapters.clock, onChange);
  let aim: Aim = { pitchDeg: 0, rollDeg: 0, compassDeg: null, coursesDeg: [] };
  let isAway = false;

  function updateAim(change: Partial<Aim>): void {
    const { walk } = navigationSession.store.getState();
    aim = { ...aim, ...change };
    isAway = walk !== null && isAimedAway(aim, walk);
    turnedAway.setInput(isAway, isAway ? TURN_AWAY_DELAY_MS : RESUME_DELAY_MS);
  }

  const subscriptions = [
    adapters.watchTilt(updateAim),
    adapters.location.watchHeading((compassDeg) => updateAim({ compassDeg })),
    navigationSession.store.subscribe(({ walk }, { walk: previousWalk }) => {
      const courseDeg = walk?.travelHeadingDeg ?? null;
      if (courseDeg !== null && walk?.fix === previousWalk?.fix) return;
      updateAim({ coursesDeg: appendCourse(aim.coursesDeg, courseDeg) });
    }),
  ];

  return {
    getPitchDeg: () => aim.pitchDeg,
    getCompassDeg: () => aim.compassDeg,
    isTurnedAway: turnedAway.getValue,
    isAimedAway: () => isAway,
    stop: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      turnedAway.dispose();
    },
  };
}
