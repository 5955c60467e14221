import { getTurnAwayDelayMs, RESUME_DELAY_MS, type Tilt } from '@/domain/perception/cameraAim';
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
  let tilt: Tilt = { pitchDeg: 0, rollDeg: 0 };
  let compassDeg: number | null = null;
  let isAimedAway = false;

  function evaluateAim(): void {
    const { walk } = navigationSession.store.getState();
    const delayMs = walk && getTurnAwayDelayMs(tilt, compassDeg, walk);
    isAimedAway = delayMs !== null;
    turnedAway.setInput(isAimedAway, delayMs ?? RESUME_DELAY_MS);
  }

  const subscriptions = [
    adapters.watchTilt((nextTilt) => {
      tilt = nextTilt;
      evaluateAim();
    }),
    adapters.location.watchHeading((headingDeg) => {
      compassDeg = headingDeg;
      evaluateAim();
    }),
    navigationSession.store.subscribe(evaluateAim),
  ];

  return {
    getPitchDeg: () => tilt.pitchDeg,
    getCompassDeg: () => compassDeg,
    isTurnedAway: turnedAway.getValue,
    isAimedAway: () => isAimedAway,
    stop: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      turnedAway.dispose();
    },
  };
}
