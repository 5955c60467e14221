import { OfflineAudioContext } from 'node-web-audio-api';

import { EARCON_DESIGNS } from '@/domain/announcements/earcons';
import { createMelodyBuffer, playBuffer } from '@/platform/audio/playBuffer';

const SAMPLE_RATE_HZ = 48_000;

function getNorm(samples) {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0));
}

/** Returns the left and right amplitude of an earcon played from `position`, relative to its own. */
async function measureChannels(position) {
  const context = new OfflineAudioContext(2, SAMPLE_RATE_HZ, SAMPLE_RATE_HZ);
  const buffer = createMelodyBuffer(context, EARCON_DESIGNS.obstacle);
  const inputNorm = getNorm(buffer.getChannelData(0));
  playBuffer(context, buffer, position);
  const output = await context.startRendering();
  return [0, 1].map((channel) => getNorm(output.getChannelData(channel)) / inputNorm);
}

Promise.all(JSON.parse(process.argv[2]).map(measureChannels)).then((amplitudes) =>
  console.log(JSON.stringify(amplitudes)),
);
