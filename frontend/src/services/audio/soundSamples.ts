import type { Announcement, Earcon } from '@/domain/announcements/announcement';
import type { Announcer } from '@/services/audio/announcer';
import type { CoreServices } from '@/services/core/createCoreServices';

const KEY = 'sample';
const EXPIRY_MS = 5000;
const BEACON_INTERVAL_MS = 600;
/** The beacon's sample moves from left to right, one pulse at each position. */
const BEACON_PANS = [-1, -1, -0.5, 0, 0.5, 1, 1];

/** What Settings and Onboarding play on request. Guidance and warnings go first. */
export interface SoundSamples {
  playSpeech(): void;
  playEarcon(earcon: Earcon): void;
  playBeacon(): void;
}

export function createSoundSamples(
  { adapters, getFormatter }: CoreServices,
  announcer: Announcer,
): SoundSamples {
  let cancelBeaconSample: (() => void) | undefined;

  function playSample(sample: Pick<Announcement, 'getText' | 'earcon'>): void {
    announcer.cancel(KEY);
    const expiresAtMs = adapters.clock.getNowMs() + EXPIRY_MS;
    announcer.announce({ ...sample, key: KEY, kind: KEY, priority: 'information', expiresAtMs });
  }

  function playBeacon(): void {
    cancelBeaconSample?.();
    const releaseOutput = announcer.keepOutputOpen();
    const cancelTimers = BEACON_PANS.map((pan, index) =>
      adapters.clock.setTimer(
        () => {
          adapters.audioOutput.playBeaconPulse(pan);
          if (index === BEACON_PANS.length - 1) releaseOutput();
        },
        (index + 1) * BEACON_INTERVAL_MS,
      ),
    );
    cancelBeaconSample = () => [...cancelTimers, releaseOutput].forEach((cancel) => cancel());
  }

  return {
    playSpeech: () => playSample({ getText: () => getFormatter().t('audio.speechSample') }),
    playEarcon: (earcon) => playSample({ getText: () => '', earcon }),
    playBeacon,
  };
}
