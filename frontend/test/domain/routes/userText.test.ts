import { parseHazardNote, parseRouteName, truncateRouteName } from '@/domain/routes/userText';

const FAMILY_EMOJI = '👨‍👩‍👧';

test.each([
  ['emoji sequences', FAMILY_EMOJI],
  ['Devanagari syllables', 'कि'],
  ['flags', '🇫🇮'],
])('a name holds 60 %s but not 61', (_, character) => {
  expect(parseRouteName(character.repeat(60))).toBe(character.repeat(60));
  expect(() => parseRouteName(character.repeat(61))).toThrow('61 graphemes');
});

test('stray whitespace, control characters and decomposed accents are normalized', () => {
  expect(parseRouteName('  Cafe\u0301 \n\u0000 Aalto ')).toBe('Café Aalto');
});

test('a name of whitespace is empty', () => {
  expect(() => parseRouteName(' \t ')).toThrow('empty');
});

test('a note holds 200 characters but not 201', () => {
  expect(parseHazardNote('a'.repeat(200))).toHaveLength(200);
  expect(() => parseHazardNote('a'.repeat(201))).toThrow('201 graphemes');
});

test('a blank note is no note', () => {
  expect(parseHazardNote('  ')).toBeNull();
});

test('truncation does not split a character', () => {
  expect(truncateRouteName(FAMILY_EMOJI.repeat(70))).toBe(FAMILY_EMOJI.repeat(60));
});
