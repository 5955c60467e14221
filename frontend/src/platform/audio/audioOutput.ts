import { Mutex } from 'async-mutex';
import type { AudioBuffer, AudioContext } from 'react-native-audio-api';

import type { SpatialPosition } from '@/domain/announcements/announcement';
import { BEACON_PULSE, EARCON_DESIGNS, type Melody } from '@/domain/announcements/earcons';
import type { AudioSession } from '@/platform/audio/audioSession';
import { createMelodyBuffer, playBuffer } from '@/platform/audio/playBuffer';
import { setStreamTimer } from '@/platform/audio/sourceNodes';
import type { AudioOutput } from '@/ports/audio';

export function createAudioOutput(context: AudioContext, session: AudioSession): AudioOutput {
  const buffers = new Map<Melody, AudioBuffer>();
  // The library runs `resume` and `suspend` on a thread pool, in no fixed order.
  const mutex = new Mutex();

  function playMelody(melody: Melody, position: SpatialPosition): void {
    const buffer = buffers.get(melody) ?? createMelodyBuffer(context, melody);
    buffers.set(melody, buffer);
    playBuffer(context, buffer, position);
  }

  async function openOutput(): Promise<boolean> {
    if (!(await session.activate())) return false;
    // Only a restart makes the library restore the category that speech recognition changed.
    await context.suspend();
    // Speech has its own engine, so a stream that fails to start must not silence guidance.
    await context.resume().catch((error) => console.warn('Audio stream did not start', error));
    return true;
  }

  async function closeOutput(): Promise<void> {
    await context.suspend();
    await session.deactivate();
  }

  return {
    open: () => mutex.runExclusive(openOutput),
    close: () => void mutex.runExclusive(closeOutput),
    allowRecording: () => void mutex.runExclusive(session.allowRecording),
    setDucking: session.setDucking,
    playEarcon: (earcon, position) => playMelody(EARCON_DESIGNS[earcon], position),
    playBeaconPulse: (pan) => playMelody(BEACON_PULSE, { pan, gain: 1 }),
    setTimer: (callback, delayMs) => setStreamTimer(context, callback, delayMs),
    watchEvents: session.watchEvents,
  };
}
