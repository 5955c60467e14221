import { EARCON_DESIGNS, renderMelody } from '@/domain/announcements/earcons';

const designs = Object.values(EARCON_DESIGNS);
const renderedEarcons = designs.map((design) => renderMelody(design, 48_000));

test.each(['frequenciesHz', 'pulsesMs'])('no two earcons have the same %s', (field) => {
  expect(new Set(designs.map((design) => design[field].join())).size).toBe(designs.length);
});

test('no earcon clips', () => {
  for (const samples of renderedEarcons) {
    expect(samples.every((sample) => Math.abs(sample) <= 1)).toBe(true);
  }
});

test('each earcon starts and ends at zero amplitude', () => {
  for (const samples of renderedEarcons) {
    expect(samples[0]).toBe(0);
    expect(Math.abs(samples.at(-1))).toBeLessThan(0.001);
  }
});
