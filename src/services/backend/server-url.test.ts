import { isBrowsableUrl, resolveServerUrl } from './server-url';

const SERVER_URL = 'https://api.example.com';

test('a release build takes an https address, without its trailing slash', () => {
  expect(resolveServerUrl(`${SERVER_URL}/`, false)).toBe(SERVER_URL);
});

test.each([undefined, '', 'http://api.example.com', 'http://localhost:8787'])(
  'a release build refuses the address %j',
  (url) => expect(() => resolveServerUrl(url, false)).toThrow('EXPO_PUBLIC_SERVER_URL'),
);

test('a development build defaults to localhost', () => {
  expect(resolveServerUrl(undefined, true)).toBe('http://localhost:8787');
});

test.each([
  ['https://shop.example.com/soap', true],
  ['http://shop.example.com/soap', false],
  ['http://api.example.com/terms', false],
  ['javascript:void(0)//https://', false],
  ['file:///photos/a.jpg', false],
  ['app.thirdpass:/sign-in?code=1', false],
])('in a release build, %s is browsable: %s', (url, expected) => {
  expect(isBrowsableUrl(url, SERVER_URL)).toBe(expected);
});

test("a development server's own pages are browsable, and no other http page is", () => {
  expect(isBrowsableUrl('http://localhost:8787/terms', 'http://localhost:8787')).toBe(true);
  expect(isBrowsableUrl('http://localhost:8787@example.com/', 'http://localhost:8787')).toBe(false);
});
