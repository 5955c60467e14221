import type { Earcon } from '@/domain/announcements/announcement';

/** Equally long notes, played one after another. A frequency of 0 is a rest. */
export type Melody = { frequenciesHz: number[]; noteMs: number; volume: number };

export type EarconDesign = Melody & {
  /** The stereo position when the announcement has none. */
  pan: number;
  /** Lengths of the vibration pulses. iOS has no pulse length, so turns differ in count. */
  pulsesMs: number[];
};

/** Left falls and right rises, so that they differ on a mono speaker too. */
// prettier-ignore
export const EARCON_DESIGNS: Record<Earcon, EarconDesign> = {
  turnLeft:        { frequenciesHz: [880, 587],            noteMs: 120, volume: 0.6, pan: -0.8, pulsesMs: [90, 90] },
  turnRight:       { frequenciesHz: [587, 740, 880],       noteMs: 80,  volume: 0.6, pan: 0.8,  pulsesMs: [90, 90, 90] },
  confirm:         { frequenciesHz: [1319],                noteMs: 240, volume: 0.5, pan: 0,    pulsesMs: [60] },
  crossing:        { frequenciesHz: [698, 0, 698, 0, 698], noteMs: 60,  volume: 0.6, pan: 0,    pulsesMs: [400] },
  offRoute:        { frequenciesHz: [440, 415, 311],       noteMs: 130, volume: 0.8, pan: 0,    pulsesMs: [300, 300, 300, 300] },
  arrival:         { frequenciesHz: [523, 659, 784, 1047], noteMs: 140, volume: 0.6, pan: 0,    pulsesMs: [60, 60, 60, 400] },
  hazard:          { frequenciesHz: [988, 698, 988, 698],  noteMs: 80,  volume: 0.7, pan: 0,    pulsesMs: [300, 60, 300, 60] },
  obstacle:        { frequenciesHz: [392, 392],            noteMs: 70,  volume: 0.9, pan: 0,    pulsesMs: [200] },
  hangingObstacle: { frequenciesHz: [1568, 2093, 1568, 2093], noteMs: 50, volume: 0.9, pan: 0,  pulsesMs: [60, 60, 60, 60, 60] },
  notice:          { frequenciesHz: [784],                 noteMs: 120, volume: 0.4, pan: 0,    pulsesMs: [] },
  speechFailure:   { frequenciesHz: [294, 0, 294],         noteMs: 160, volume: 0.8, pan: 0,    pulsesMs: [500, 500, 500, 500, 500] },
};

export const BEACON_PULSE: Melody = { frequenciesHz: [1047], noteMs: 70, volume: 0.25 };

const ATTACK_S = 0.004;
/** Relative amplitudes of the harmonics. Overtones carry over traffic and are easier to locate. */
const HARMONICS = [0.65, 0.25, 0.1];

export function getMelodyDurationMs({ frequenciesHz, noteMs }: Melody): number {
  return frequenciesHz.length * noteMs;
}

/** Returns mono samples. Each note starts and ends at zero, so that it does not click. */
export function renderMelody(melody: Melody, sampleRateHz: number): Float32Array<ArrayBuffer> {
  const noteSampleCount = Math.round((melody.noteMs / 1000) * sampleRateHz);
  const samples = new Float32Array(noteSampleCount * melody.frequenciesHz.length);
  melody.frequenciesHz.forEach((frequencyHz, noteIndex) => {
    for (let index = 0; index < noteSampleCount; index++) {
      const timeS = index / sampleRateHz;
      const envelope = Math.min(1, timeS / ATTACK_S) * (1 - index / noteSampleCount);
      const phase = 2 * Math.PI * frequencyHz * timeS;
      const wave = HARMONICS.reduce(
        (sum, amplitude, harmonicIndex) => sum + amplitude * Math.sin(phase * (harmonicIndex + 1)),
        0,
      );
      samples[noteIndex * noteSampleCount + index] = melody.volume * envelope * wave;
    }
  });
  return samples;
}
