import fc from 'fast-check';

import { splitSentences } from '@/domain/announcements/sentences';

test.each([
  ['English', ['Wrong way. ', 'If you are crossing, finish first. ', 'Still there?']],
  ['Russian', ['Вы сошли с маршрута. ', 'Поверните налево.']],
  ['Chinese', ['偏离路线。', '前方左转！', '还在吗？']],
  ['Japanese', ['「ミル通り」を渡ります。', '音響式信号です。']],
  ['Hindi', ['बाएँ मुड़ें। ', 'फिर सीधे चलें।']],
  ['Arabic', ['هل ما زال هناك؟ ', 'انعطف يسارًا. ', 'تابع السير.']],
])('%s is split after each sentence', (_language, sentences) => {
  expect(splitSentences(sentences.join(''))).toEqual(sentences);
});

test.each([
  'Turn left onto St. John Street.',
  'Follow Dr. Martin Luther King Jr. Blvd. North for 1.2 kilometres.',
  'Cross John F. Kennedy Avenue.',
  'Der Straße des 17. Juni folgen.',
  'An der Hauptstr. Nord links abbiegen.',
  'Gire en Avda. Diagonal.',
  'Поверните на ул. Тверская.',
  'Skręć w al. Jerozolimskie.',
  'Arriving at 9:52 a.m. at the latest.',
])('an abbreviation does not end the sentence "%s"', (text) => {
  expect(splitSentences(text)).toEqual([text]);
});

test('blank text has no sentences', () => {
  expect(splitSentences('  ')).toEqual([]);
});

test('splitting loses no word', () => {
  const texts = fc.string({ unit: fc.constantFrom('Ab', 'word', '1', '.', ' ', '?', '。', '।') });
  fc.assert(
    fc.property(texts, (text) => splitSentences(text).join('').trim() === text.trim()),
    { seed: 1 },
  );
});
