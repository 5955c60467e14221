import { hex as getContrastRatio } from 'wcag-contrast';

import { palettes, tones } from '@/styles/theme';

const BACKGROUNDS = ['background', 'surface', 'sheet', 'control'];
const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'danger', 'warning'].flatMap((foreground) =>
    BACKGROUNDS.map((background) => ({ foreground, background })),
  ),
  ...Object.values(tones),
  { foreground: 'onHero', background: 'hero' },
  { foreground: 'onHeroSecondary', background: 'hero' },
  { foreground: 'background', background: 'text' },
];

test.each(['light', 'dark'])('every text pair of the %s theme reaches 7:1', (scheme) => {
  const colors = palettes[scheme];

  const lowContrastPairs = TEXT_PAIRS.filter(
    ({ foreground, background }) => getContrastRatio(colors[foreground], colors[background]) < 7,
  );

  expect(lowContrastPairs).toEqual([]);
});
