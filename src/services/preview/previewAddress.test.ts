import { getForwardedPath, parsePreviewAddress } from './previewAddress';

it.each([
  ['', 5173, '/'],
  ['cart', 5173, '/cart'],
  [' /index.html?next=http://a.test#top ', 5173, '/index.html?next=http://a.test#top'],
  ['LOCALHOST:3000', 3000, '/'],
  ['http://127.0.0.1:8080/docs', 8080, '/docs'],
  ['[::1]:4000?page=2', 4000, '/?page=2'],
])('parses %j as port %i and path %j', (text, port, path) => {
  expect(parsePreviewAddress(text, 5173)).toEqual({ port, path });
});

it.each([
  'example.test',
  'https://example.test',
  'localhost:70000',
  'localhost.example.test',
  'javascript:void 0',
])('refuses %j', (text) => {
  expect(parsePreviewAddress(text, 5173)).toBeUndefined();
});

it('does not match a port that only starts with the forwarded one', () => {
  expect(getForwardedPath('http://localhost:30001/', 3000)).toBeUndefined();
});
