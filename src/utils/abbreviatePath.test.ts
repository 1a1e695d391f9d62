import { abbreviatePath } from './abbreviatePath';

it.each([
  ['/home/dev', '~'],
  ['/home/dev/code', '~/code'],
  ['/home/developer', '/home/developer'],
])('abbreviates %s as %s', (path, expected) => {
  expect(abbreviatePath(path, '/home/dev')).toBe(expected);
});

it('leaves a path unchanged if homeDirectory is empty', () => {
  expect(abbreviatePath('/srv/api', '')).toBe('/srv/api');
});
