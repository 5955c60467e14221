import { type LocationHeadingObject, watchHeadingAsync } from 'expo-location';
import { DeviceMotion } from 'expo-sensors';

import { subscribeAsync } from '@/platform/device/subscribeAsync';
import type { Unsubscribe } from '@/ports/core';

type HeadingListener = (headingDeg: number | null) => void;
type WatchHeading = (listener: HeadingListener) => Unsubscribe;
type Rotation = { alpha: number; beta: number; gamma: number };

/** Calibration level 2 of 3: an error under 35° on iOS. */
const MIN_COMPASS_ACCURACY = 2;
const MOTION_INTERVAL_MS = 100;
const COMPASS_RESTART_DELAY_MS = 2000;

function isReliable({ accuracy, trueHeading, magHeading }: LocationHeadingObject): boolean {
  // Both systems report -1 without a position. Android's declination can give other negatives.
  return accuracy >= MIN_COMPASS_ACCURACY && trueHeading !== -1 && magHeading >= 0;
}

/**
 * Returns the magnetic heading a quarter turn left of the phone's right edge. That is forward for
 * a flat phone and for an upright one, whatever the tilt. The angles are W3C's, in radians.
 */
function getForwardHeadingDeg({ alpha, beta, gamma }: Rotation): number {
  const { sin, cos } = Math;
  const rightEast = cos(alpha) * cos(gamma) - sin(alpha) * sin(beta) * sin(gamma);
  const rightNorth = sin(alpha) * cos(gamma) + cos(alpha) * sin(beta) * sin(gamma);
  return (Math.atan2(-rightNorth, rightEast) * 180) / Math.PI;
}

/** expo-location ends the iOS heading stream on any error, such as magnetic interference. */
export function watchIosHeading(listener: HeadingListener): Unsubscribe {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let stopCompass = startCompass();

  function startCompass(): Unsubscribe {
    return subscribeAsync(
      watchHeadingAsync(
        (heading) => listener(isReliable(heading) ? heading.trueHeading : null),
        scheduleRestart,
      ),
      () => listener(null),
    );
  }

  function scheduleRestart(): void {
    stopCompass();
    restartTimer = setTimeout(() => (stopCompass = startCompass()), COMPASS_RESTART_DELAY_MS);
    listener(null);
  }

  return () => {
    clearTimeout(restartTimer);
    stopCompass();
  };
}

/**
 * expo-location's Android heading follows the phone's top edge, which points at the sky on a chest
 * mount and reverses when the phone leans back. It supplies only declination and calibration here.
 */
export function watchAndroidHeading(listener: HeadingListener): Unsubscribe {
  let declinationDeg: number | null = null;
  const stopCompass = subscribeAsync(
    watchHeadingAsync((heading) => {
      declinationDeg = isReliable(heading) ? heading.trueHeading - heading.magHeading : null;
    }),
    () => listener(null),
  );
  DeviceMotion.setUpdateInterval(MOTION_INTERVAL_MS);
  const motion = DeviceMotion.addListener(({ rotation }) => {
    // `rotation` is missing until the sensor's first event.
    if (!rotation || declinationDeg === null) listener(null);
    else listener((getForwardHeadingDeg(rotation) + declinationDeg + 720) % 360);
  });
  return () => {
    stopCompass();
    motion.remove();
  };
}

/**
 * Lets every listener share one run of `watchHeading`. On Android expo-location serves only its
 * latest heading watcher, and removing that one stops the compass for all.
 */
export function shareHeading(watchHeading: WatchHeading): WatchHeading {
  const listeners = new Set<HeadingListener>();
  let latestHeadingDeg: number | null = null;
  let stopWatching: Unsubscribe | undefined;

  function emitHeading(headingDeg: number | null): void {
    latestHeadingDeg = headingDeg;
    [...listeners].forEach((listener) => listener(headingDeg));
  }

  return (listener) => {
    listeners.add(listener);
    if (listeners.size === 1) stopWatching = watchHeading(emitHeading);
    // A phone at rest sends no update. The caller gets this one after it has its subscription.
    void Promise.resolve().then(() => {
      if (listeners.has(listener) && latestHeadingDeg !== null) listener(latestHeadingDeg);
    });
    return () => {
      if (!listeners.delete(listener) || listeners.size > 0) return;
      stopWatching?.();
      latestHeadingDeg = null;
    };
  };
}
