import { encodeTmuxKey } from './tmuxKeys';

it.each([
  ['C-b', '\x02'],
  ['C-Space', '\0'],
  ['C-\\', '\x1c'],
  ['M-a', '\x1ba'],
  ['C-M-a', '\x1b\x01'],
  ['`', '`'],
  ['None', undefined],
])('encodes the key %s', (keyName, expectedSequence) => {
  expect(encodeTmuxKey(keyName)).toBe(expectedSequence);
});
