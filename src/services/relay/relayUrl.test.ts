import { parseRelayUrl } from './relayUrl';

it.each([
  ['relay.example', 'https://relay.example'],
  [' HTTPS://Relay.Example/holdfast/\r\n', 'https://relay.example/holdfast'],
  ['http://localhost:8787', 'http://localhost:8787'],
])('reads %j as %s', (text, expectedUrl) => {
  expect(parseRelayUrl(text)).toBe(expectedUrl);
});

it.each([
  '',
  'two words',
  'http://relay.example',
  'http://localhost.example',
  'ftp://relay.example',
])('refuses %j', (text) => {
  expect(() => parseRelayUrl(text)).toThrow(
    expect.objectContaining({ code: 'relayAddressInvalid' }),
  );
});
