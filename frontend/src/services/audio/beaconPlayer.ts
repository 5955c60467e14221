import type { Beacon } from '@/domain/announcements/announcement';
import type { Clock, Unsubscribe } from '@/ports/core';

/** Returns the beacon's setter. A change takes effect at the next pulse, so the rhythm is even. */
export function createBeaconPlayer(
  audioClock: Clock,
  playPulse: (pan: number) => void,
): (beacon: Beacon | null) => void {
  let beacon: Beacon | null = null;
  let cancelPulse: Unsubscribe | undefined;

  function repeatPulse(): void {
    if (beacon === null) return;
    playPulse(beacon.pan);
    cancelPulse = audioClock.setTimer(repeatPulse, beacon.intervalMs);
  }

  return (nextBeacon) => {
    const wasSilent = beacon === null;
    beacon = nextBeacon;
    if (beacon === null) cancelPulse?.();
    else if (wasSilent) repeatPulse();
  };
}
