import { DeviceMotion } from 'expo-sensors';

import { getTilt, type Tilt } from '@/domain/perception/cameraAim';
import type { Unsubscribe } from '@/ports/core';

const UPDATE_INTERVAL_MS = 100;

/** Needs no permission: the motion permission guards step counts and activity, not these sensors. */
export function watchDeviceTilt(listener: (tilt: Tilt) => void): Unsubscribe {
  DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = DeviceMotion.addListener(
    ({ acceleration, accelerationIncludingGravity: total }) => {
      // Android leaves a field out until its sensor has reported.
      if (!acceleration || !total) return;
      // The difference is free of the jolt of each step, and points down on both platforms.
      listener(
        getTilt({
          x: total.x - acceleration.x,
          y: total.y - acceleration.y,
          z: total.z - acceleration.z,
        }),
      );
    },
  );
  return () => subscription.remove();
}
