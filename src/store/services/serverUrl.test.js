import { serverUrl } from './serverUrl';

test('a release build refuses plain HTTP', () => {
  expect(() => serverUrl('http://example.com', true)).toThrow('https://');
  expect(serverUrl('https://example.com/', true)).toBe('https://example.com');
  expect(serverUrl('http://127.0.0.1:8080', false)).toBe('http://127.0.0.1:8080');
});

test.each(['', 'example.com'])('the address %j is refused with the name of the setting', (address) => {
  expect(() => serverUrl(address, false)).toThrow('EXPO_PUBLIC_API_URL');
});
