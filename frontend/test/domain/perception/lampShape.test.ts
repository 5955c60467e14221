import { findLamps } from '@/domain/perception/lamps';
import { classifyLamps } from '@/domain/perception/lampShape';
import { drawLamp, STANDING_FIGURE, WALKING_FIGURE } from '@test/support/drawLamp';

const VEHICLE_LAMPS = {
  disc: `
    ..GGGG..
    .GGGGGG.
    GGGGGGGG
    GGGGGGGG
    GGGGGGGG
    GGGGGGGG
    .GGGGGG.
    ..GGGG..`,
  'straight arrow': `
    ....G....
    ...GGG...
    ..G.G.G..
    .G..G..G.
    G...G...G
    ....G....
    ....G....
    ....G....
    ....G....`,
  'straight arrow with long barbs': `
    ....G....
    ...GGG...
    ..GGGGG..
    ..G.G.G..
    .GG.G.GG.
    .G..G..G.
    GG..G..GG
    G...G...G
    G...G...G
    G...G...G`,
  'turn arrow': `
    ....G....
    ....GG...
    .....GG..
    ......GG.
    GGGGGGGGG
    ......GG.
    .....GG..
    ....GG...
    ....G....`,
  'countdown digit': `
    GGGGG
    G...G
    G...G
    G...G
    GGGGG
    G...G
    G...G
    G...G
    GGGGG`,
};

function readLamp(art: string, scale = 2) {
  const figure = classifyLamps(findLamps(drawLamp(art, scale)));
  return figure && figure.confidence >= 0.7 ? figure.color : 'unclear';
}

it('reads a green walking figure', () => {
  expect(readLamp(WALKING_FIGURE)).toBe('green');
});

it('reads a red standing figure', () => {
  expect(readLamp(STANDING_FIGURE)).toBe('red');
});

it.each(Object.entries(VEHICLE_LAMPS))('does not read a green %s', (_name, art) => {
  expect([2, 3, 5].map((scale) => readLamp(art, scale))).toEqual(['unclear', 'unclear', 'unclear']);
});

it('does not read a red disc', () => {
  expect(readLamp(VEHICLE_LAMPS.disc.replaceAll('G', 'R'))).toBe('unclear');
});

it('does not read the white walking figure of North America', () => {
  expect(readLamp(WALKING_FIGURE.replaceAll('G', 'W'))).toBe('unclear');
});

it('does not read a green figure of 11 pixels', () => {
  expect(readLamp(WALKING_FIGURE, 1)).toBe('unclear');
});

it('does not read a green figure below a lit red lamp', () => {
  const redLamp = '..RRRRRR..\n'.repeat(5) + '..........\n'.repeat(2);

  expect(readLamp(redLamp + WALKING_FIGURE.trim())).toBe('unclear');
});
