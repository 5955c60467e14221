import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Earcon, SpatialPosition } from '@/domain/announcements/announcement';
import type { AudioEvent, AudioOutput, Haptics } from '@/ports/audio';
import type { Clock } from '@/ports/core';
import { createSpeechStandIns, type SpeechStandIns } from '@dev/standIns/audio/speechStandIns';

export type PlayedEarcon = { earcon: Earcon; position: SpatialPosition; startedAtMs: number };
export type BeaconPulse = { pan: number; startedAtMs: number };

type AudioOutputStandIn = AudioOutput & {
  isOpen: boolean;
  isDucking: boolean;
  /** While true, `open` fails. `emitEvent` sets it for the length of an interruption. */
  isInCall: boolean;
  emitEvent(event: AudioEvent): void;
};

export type AudioStandIns = SpeechStandIns & {
  audioOutput: AudioOutputStandIn;
  haptics: Haptics & { vibrations: Earcon[] };
  earcons: StoreApi<PlayedEarcon[]>;
  beaconPulses: StoreApi<BeaconPulse[]>;
};

/** Silent audio that records what would be heard and felt. `clock` is the stream's clock. */
export function createAudioStandIns(clock: Clock): AudioStandIns {
  const earcons = createStore<PlayedEarcon[]>(() => []);
  const beaconPulses = createStore<BeaconPulse[]>(() => []);
  const vibrations: Earcon[] = [];
  const listeners = new Set<(event: AudioEvent) => void>();

  const audioOutput: AudioOutputStandIn = {
    isOpen: false,
    isDucking: false,
    isInCall: false,
    open: async () => (audioOutput.isOpen = !audioOutput.isInCall),
    close: () => void (audioOutput.isOpen = false),
    allowRecording: () => undefined,
    setDucking: (isDucking) => void (audioOutput.isDucking = isDucking),
    playEarcon: (earcon, position) => {
      const playedEarcon = { earcon, position, startedAtMs: clock.getNowMs() };
      earcons.setState((played) => [...played, playedEarcon], true);
    },
    playBeaconPulse: (pan) =>
      beaconPulses.setState((pulses) => [...pulses, { pan, startedAtMs: clock.getNowMs() }], true),
    setTimer: (callback, delayMs) => clock.setTimer(callback, delayMs),
    watchEvents: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (event) => {
      if (event !== 'headphonesDisconnected') audioOutput.isInCall = event === 'interruptionBegan';
      listeners.forEach((listener) => listener(event));
    },
  };

  return {
    ...createSpeechStandIns(clock),
    audioOutput,
    haptics: { vibrations, vibrate: (earcon) => vibrations.push(earcon) },
    earcons,
    beaconPulses,
  };
}
