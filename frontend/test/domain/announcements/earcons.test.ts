import { EARCON_DESIGNS, renderMelody } from '@/domain/announcements/earcons';

const designs = Object.values(EARCON_DESIGNS);

test('no two earcons sound or feel the same', () => {
  expect(new Set(designs.map(({ frequenciesHz }) => `${frequenciesHz}`)).size).toBe(designs.length);
  expect(new Set(designs.map(({ pulsesMs }) => `${pulsesMs}`)).size).toBe(designs.length);
});

test('no earcon clips, and each starts and ends without a click', () => {
  for (const design of designs) {
    const samples = renderMelody(design, 48_000);
    expect(samples.every((sample) => Math.abs(sample) <= 1)).toBe(true);
    expect(samples[0]).toBe(0);
    expect(Math.abs(samples.at(-1))).toBeLessThan(0.001);
  }
});
