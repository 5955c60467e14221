import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { LocationFix } from '@/domain/geo/types';
import { subscribeAsync } from '@/platform/device/subscribeAsync';
import type { Unsubscribe } from '@/ports/core';
import type { SystemTexts } from '@/ports/device';
import type { LocationListener, LocationProvider } from '@/ports/location';

const TASK_NAME = 'walk-position';
const FIX_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};
/** Both systems start with the last known position, which can be from another street. */
const MAX_FIX_AGE_MS = 10_000;
const START_RETRY_DELAY_MS = 3000;

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix | null {
  const { latitude, longitude, accuracy, speed, heading } = coords;
  if (accuracy === null || accuracy <= 0 || Date.now() - timestamp > MAX_FIX_AGE_MS) return null;
  // An unknown value is -1 on iOS and 0 on Android.
  const isKnown = (value: number | null): boolean =>
    value !== null && (Platform.OS === 'ios' ? value >= 0 : value > 0);
  return {
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy,
    speedMps: isKnown(speed) ? speed : null,
    courseDeg: isKnown(heading) ? heading : null,
    timestampMs: timestamp,
  };
}

function deliverLocation(listener: LocationListener, location: Location.LocationObject): void {
  const fix = toFix(location);
  if (fix) listener.onFix(fix);
}

async function isLocationAvailable(): Promise<boolean> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted && Location.hasServicesEnabledAsync();
}

/** iOS also reports an error when it merely has no fix yet, so the cause is checked. */
async function reportIfUnavailable(listener: LocationListener): Promise<void> {
  if (!(await isLocationAvailable())) listener.onUnavailable();
}

export function watchPosition(listener: LocationListener): Unsubscribe {
  return subscribeAsync(
    Location.watchPositionAsync(
      FIX_OPTIONS,
      (location) => deliverLocation(listener, location),
      () => void reportIfUnavailable(listener),
    ),
    () => listener.onUnavailable(),
  );
}

/** Call this while the bundle loads: the system delivers a task's events before anything renders. */
export function createPositionTracker(
  getTexts: () => SystemTexts,
): LocationProvider['trackPosition'] {
  const listeners = new Set<LocationListener>();
  const mutex = new Mutex();

  async function startTask(): Promise<void> {
    // With location off, Android registers the task but never requests updates for it.
    if (!(await isLocationAvailable())) throw new Error('Location is off or not permitted');
    const { appName, locationInUse } = getTexts();
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...FIX_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      // Contrary to the documentation the default is true, which stops fixes at a kerb.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: appName,
        notificationBody: locationInUse,
        killServiceOnDestroy: true,
      },
    });
  }

  function stopUnusedTask(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (listeners.size === 0 && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    });
  }

  defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    // The system restores the task of a walk that the app was killed during.
    if (listeners.size === 0) return stopUnusedTask();
    for (const listener of [...listeners]) {
      if (error) await reportIfUnavailable(listener);
      else data.locations.forEach((location) => deliverLocation(listener, location));
    }
  });

  return (listener) => {
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    /** Android's quick settings turn location on without any event that the app could await. */
    function startWithRetry(): void {
      mutex.runExclusive(startTask).catch(() => {
        if (!listeners.has(listener)) return;
        const isFirstFailure = retryTimer === undefined;
        retryTimer = setTimeout(startWithRetry, START_RETRY_DELAY_MS);
        if (isFirstFailure) listener.onUnavailable();
      });
    }

    listeners.add(listener);
    startWithRetry();
    return () => {
      clearTimeout(retryTimer);
      listeners.delete(listener);
      void stopUnusedTask();
    };
  };
}
