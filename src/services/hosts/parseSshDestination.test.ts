import fc from 'fast-check';
import { parseSshDestination } from './parseSshDestination';

const FULL_DESTINATION = { hostname: 'box', username: 'dev', port: '2222' };

it.each([
  ['ssh -p 2222 dev@box', FULL_DESTINATION],
  ['ssh dev@box -p2222', FULL_DESTINATION],
  ['\uFEFF$ SSH  -At -l dev -o Port=2222 box\r\n', FULL_DESTINATION],
  ['ssh -i "my key" -L 80:web:80 -p 2222 dev@box tmux -l other', FULL_DESTINATION],
  ['dev@box:2222', FULL_DESTINATION],
  ['ssh://dev@box:2222/home', FULL_DESTINATION],
  ['mosh -p 60001 dev@box', { hostname: 'box', username: 'dev' }],
  ['dev@corp.example@box', { hostname: 'box', username: 'dev@corp.example' }],
  ['[::1]', { hostname: '::1' }],
  ['[::1]:2222', { hostname: '::1', port: '2222' }],
  ['fe80::1:22', { hostname: 'fe80::1:22' }],
  [' studio.local ', { hostname: 'studio.local' }],
])('parses %j', (text, expected) => {
  expect(parseSshDestination(text)).toEqual(expected);
});

it.each(['', 'two words', 'ssh -p 22'])('finds no destination in %j', (text) => {
  expect(parseSshDestination(text)).toBeUndefined();
});

it('round-trips any ssh command', () => {
  const destinationArbitrary = fc.record({
    hostname: fc.oneof(fc.domain(), fc.ipV4(), fc.ipV6()),
    username: fc.stringMatching(/^[a-z][a-z0-9_.-]{0,12}$/),
    port: fc.integer({ min: 1, max: 65_535 }).map(String),
  });

  fc.assert(
    fc.property(destinationArbitrary, ({ hostname, username, port }) => {
      expect(parseSshDestination(`ssh -p ${port} ${username}@${hostname}`)).toEqual({
        hostname,
        username,
        port,
      });
    }),
  );
});
