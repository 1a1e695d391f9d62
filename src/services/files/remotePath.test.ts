import fc from 'fast-check';
import { resolveTypedPath, toSafeFileName } from './remotePath';

it.each([
  ['~', '/home/dev'],
  ['~/a.txt', '/home/dev/a.txt'],
  ['~backup', '/srv/api/~backup'],
  ['a.txt', '/srv/api/a.txt'],
  ['../web/./a.txt', '/srv/web/a.txt'],
  ['/../etc//hosts', '/etc/hosts'],
  ['\uFEFF /tmp/a b.txt\r\n', '/tmp/a b.txt'],
  ["'/tmp/a b.txt'", '/tmp/a b.txt'],
])('resolves the typed path %j to %s', (text, expected) => {
  expect(resolveTypedPath(text, { directory: '/srv/api', homeDirectory: '/home/dev' })).toBe(
    expected,
  );
});

it.each([
  ['report 1.pdf', 'report 1.pdf'],
  ['..', 'file'],
  ['../../secret', '.._.._secret'],
  ['a\nb\x1b', 'a_b_'],
  ['photo\u202Egpj.apk', 'photo_gpj.apk'],
])('stores the name %j as %s', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});

it('keeps the extension of a name that is too long', () => {
  expect(toSafeFileName(`${'語'.repeat(300)}.pdf`)).toBe(`${'語'.repeat(78)}.pdf`);
});

it('turns any name into one path segment', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom('.', '/', '\\', '\0', 'a') }), (name) => {
      expect(toSafeFileName(name)).not.toMatch(/^\.{0,2}$|[/\\\0]/);
    }),
  );
});
