import { packageLicenses } from '../src/generated/licenses';

function findLicense(packageName: string) {
  return packageLicenses.find(({ name }) => name === packageName);
}

it.each([
  ['a package that the app imports indirectly', 'expo-modules-core'],
  ['a package of the host helper', 'commander'],
  ['a package with only native code', 'expo-system-ui'],
])('lists %s', (_description, name) => {
  expect(findLicense(name)).toBeDefined();
});

it.each(['@babel/plugin-transform-classes', '@expo/config-plugins', 'expo-dev-client'])(
  'omits the build-time package %s',
  (name) => {
    expect(findLicense(name)).toBeUndefined();
  },
);

it('uses the standard text for a package without a licence file', () => {
  expect(findLicense('@azurity/pure-nerd-font')?.text).toContain('Permission is hereby granted');
});

it('gives a glyph set of the Nerd Font its own licence', () => {
  expect(findLicense('Codicons')?.text).toContain('Creative Commons Attribution 4.0');
});
