import { getApiUrl } from '@/platform/core/getApiUrl';

test('a development build finds the server on the Metro host', () => {
  expect(getApiUrl(undefined, '192.0.2.7:8081')).toBe('http://192.0.2.7:8000');
});

test('a configured address takes precedence', () => {
  expect(getApiUrl('https://api.example.org', '192.0.2.7:8081')).toBe('https://api.example.org');
});
