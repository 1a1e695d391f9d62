/** Packages that ship only ES modules, which Jest has to transform. */
const ES_MODULE_PACKAGES = [
  '@noble',
  '@peculiar',
  'asn1js',
  'character-entities.*',
  'character-reference-invalid',
  'comma-separated-tokens',
  'decode-named-character-reference',
  'get-east-asian-width',
  'hast.*',
  'is-(alphabetical|alphanumerical|decimal|hexadecimal)',
  'marked',
  'nanoevents',
  'parse-entities',
  'property-information',
  'refractor',
  'space-separated-tokens',
  'uqr',
  'uuid',
];
const REACT_NATIVE_PACKAGES = ['@?react-native.*', '@?expo.*', '@react-navigation', '@shopify'];

function createIgnorePattern(transformedPackages) {
  return `/node_modules/(?!(${transformedPackages.join('|')})/)`;
}

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [createIgnorePattern(ES_MODULE_PACKAGES)],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  setupFiles: ['<rootDir>/test/support/setUpPropertyTests.ts'],
};

module.exports = {
  // The first component test of a cold run transforms React Native itself.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/interop/', '/src/platform/native/'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/platform/native/**/*.test.ts'],
      transformIgnorePatterns: [
        createIgnorePattern([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
      ],
      modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
      setupFiles: ['<rootDir>/test/support/setUpLibraryMocks.ts'],
    },
    {
      ...nodeProject,
      displayName: 'interop',
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpInteropRetries.ts'],
      testMatch: ['<rootDir>/test/interop/**/*.test.ts'],
    },
  ],
};
