import { isPlausibleEmail, normalizeCode, normalizeEmail } from '@/domain/sync/credentials';

test.each(['1234 5678', ' 1234-5678.', '١٢٣٤ ٥٦٧٨', '۱۲۳۴۵۶۷۸', '१२३४५६७८', '１２３４５６７８'])(
  'code %s is read as ASCII digits',
  (text) => expect(normalizeCode(text)).toBe('12345678'),
);

test('case, spaces and full-width letters in an address do not matter', () => {
  expect(normalizeEmail(' Ｗalker @Example. org\n')).toBe('walker@example.org');
});

test.each(['', 'walker', 'walker@', 'walker@example', '@example.org', 'a@b@example.org', 'a@b..c'])(
  'address "%s" is implausible',
  (text) => expect(isPlausibleEmail(text)).toBe(false),
);
