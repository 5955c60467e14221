import fc from 'fast-check';

import { interpretChoice, interpretSpeech } from '@/domain/voice/interpretSpeech';
import { createI18n } from '@/i18n/createI18n';
import { readVocabulary } from '@/i18n/voice/readVocabulary';

let english;

beforeAll(async () => {
  english = readVocabulary((await createI18n('en')).t);
});

const buildControls = (labels) => labels.map((label) => ({ label }));
const createPress = (label) => ({ type: 'press', control: { label } });

function interpretText(speech, labels = [], vocabulary = {}) {
  return interpretSpeech(speech, buildControls(labels), { ...english, ...vocabulary });
}

test.each([
  ['  MARK   hazard! ', 'Mark hazard'],
  ['press the start button please', 'Start'],
  ['routebook', 'Route book'],
  ['walk the route', 'Walk this route'],
  ['open', 'Open'],
  ['corner cafe', 'Corner Café'],
  ['strasse uberqueren', 'Straße überqueren'],
  ['iptal', 'İptal'],
  ['usun trase', 'Usuń trasę'],
  ['еще раз', 'Ещё раз'],
  ['الاعدادات', 'الإعْدادات'],
  ['ルート を 保存。', 'ルートを保存'],
])('"%s" presses "%s"', (speech, label) => {
  expect(interpretText(speech, ['Other', label])).toEqual(createPress(label));
});

test.each([
  ['hazard', 'Mark hazard'],
  ['central library', 'Central Library, 340 metres'],
  ['危险', '标记危险'],
])('the distinctive part "%s" presses "%s"', (speech, label) => {
  expect(interpretText(speech, ['End', label])).toEqual(createPress(label));
});

test.each([
  ['a part of a word', 'haz', 'Mark hazard'],
  ['a short word', 'on', 'Detection on'],
  ['a filler', 'this', 'Walk this route'],
  ['a negated label', 'do not delete', 'Delete'],
  ['a label without its negation', 'save', 'Don’t save'],
  ['a Hindi word with another vowel', 'कम', 'काम'],
  ['punctuation', '…', '+'],
])('%s presses nothing', (_, speech, label) => {
  expect(interpretText(speech, [label])).toEqual({ type: 'unknown' });
});

test('a whole label wins over a part of another', () => {
  expect(interpretText('delete', ['Delete account', 'Delete'])).toEqual(createPress('Delete'));
});

test('a part of several labels is ambiguous', () => {
  expect(interpretText('library', ['Central Library', 'Start', 'Music Library'])).toEqual({
    type: 'ambiguous',
    controls: buildControls(['Central Library', 'Music Library']),
  });
});

test('two controls of one label are ambiguous', () => {
  expect(interpretText('edit', ['Edit', 'Edit']).type).toBe('ambiguous');
});

test('a control wins over the global command of the same name', () => {
  expect(interpretText('cancel', ['Cancel'])).toEqual(createPress('Cancel'));
});

test('every phrase of every global command selects that command', () => {
  for (const [command, phrases] of Object.entries(english.commandPhrases)) {
    for (const phrase of phrases)
      expect(interpretText(phrase)).toEqual({ type: 'command', command });
  }
});

test.each([
  ['Take me to Café Ekberg.', ['take me to *'], 'Café Ekberg'],
  ['search for the library', ['search *', 'search for *'], 'the library'],
  ['Zum Bahnhof gehen', ['zum * gehen'], 'Bahnhof'],
  ['東京駅へ行く', ['*へ行く'], '東京駅'],
])('"%s" searches for the place as it was said', (speech, placeTemplates, query) => {
  expect(interpretText(speech, [], { placeTemplates })).toEqual({ type: 'search', query });
});

test('"go to settings" opens the screen', () => {
  expect(interpretText('go to settings')).toEqual({ type: 'command', command: 'settings' });
});

test('"go to" without a place is not a search', () => {
  expect(interpretText('go to')).toEqual({ type: 'unknown' });
});

test.each(['two', '2', 'the second one', 'music'])('"%s" picks the second option', (speech) => {
  const options = buildControls(['Central Library', 'Music Library']);

  expect(interpretChoice(speech, options, english)).toEqual(createPress('Music Library'));
});

test('a number beyond the options picks none', () => {
  expect(interpretChoice('three', buildControls(['A', 'B']), english)).toEqual({ type: 'unknown' });
});

test('any label with a word in it is pressed by its own text', () => {
  const labels = fc.string({ unit: 'grapheme' }).map((text) => `Walk ${text}`);
  fc.assert(
    fc.property(labels, (label) => {
      expect(interpretText(label, ['End', label])).toEqual(createPress(label));
    }),
    { seed: 8 },
  );
});
