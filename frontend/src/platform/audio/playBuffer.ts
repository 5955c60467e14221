import type { SpatialPosition } from '@/domain/announcements/announcement';
import { type Melody, renderMelody } from '@/domain/announcements/earcons';

type GraphNode = { connect(destination: never): unknown };
type Parameter = { value: number };
type SampleBuffer = { copyToChannel(samples: Float32Array<ArrayBuffer>, channel: number): void };
type SourceNode<Buffer> = GraphNode & { buffer: Buffer | null; start(): void };

/** The part of the Web Audio API that react-native-audio-api shares with browsers. */
export type WebAudioContext<Buffer, Source> = {
  sampleRate: number;
  destination: unknown;
  createBuffer(channelCount: number, length: number, sampleRateHz: number): Buffer;
  createBufferSource(): Source;
  createGain(): GraphNode & { gain: Parameter };
  createStereoPanner(): GraphNode & { pan: Parameter };
};

export function createMelodyBuffer<Buffer extends SampleBuffer>(
  context: WebAudioContext<Buffer, unknown>,
  melody: Melody,
): Buffer {
  const samples = renderMelody(melody, context.sampleRate);
  const buffer = context.createBuffer(1, samples.length, context.sampleRate);
  buffer.copyToChannel(samples, 0);
  return buffer;
}

/** Plays the mono `buffer` from `position`, and returns its source node. */
export function playBuffer<Buffer, Source extends SourceNode<Buffer>>(
  context: WebAudioContext<Buffer, Source>,
  buffer: Buffer,
  { pan, gain }: SpatialPosition,
): Source {
  const source = context.createBufferSource();
  const amplifier = context.createGain();
  const panner = context.createStereoPanner();
  source.buffer = buffer;
  amplifier.gain.value = gain;
  panner.pan.value = pan;
  // Each implementation accepts only its own node class, which this type cannot name.
  source.connect(amplifier as never);
  amplifier.connect(panner as never);
  panner.connect(context.destination as never);
  source.start();
  return source;
}
