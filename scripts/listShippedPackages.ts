import path from 'node:path';
import { compact, uniq } from 'es-toolkit';
import type { BuildOptions } from 'esbuild';
import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** Dependencies that configure the native projects or serve only development builds. */
const BUILD_PACKAGES = ['@bacons/apple-targets', 'expo-build-properties', 'expo-dev-client'];

/** What Metro injects, what autolinking adds, and what React Native's Flow source imports. */
const UNTRACEABLE_PACKAGES = [
  '@babel/runtime',
  '@expo/dom-webview',
  '@react-native/assets-registry',
  '@react-native/js-polyfills',
  '@react-native/normalize-colors',
  '@react-native/virtualized-lists',
  'expo-image-loader',
  'expo-keep-awake',
  'expo-modules-jsi',
  'flow-enums-runtime',
  'memoize-one',
  'metro-runtime',
  'nullthrows',
  'promise',
  'regenerator-runtime',
  'scheduler',
  'stacktrace-parser',
  'unimodules-app-loader',
  'whatwg-fetch',
];

/** Resolves imports as Metro does for a release. Android's bundle has the same packages. */
const APP_OPTIONS: BuildOptions = {
  entryPoints: ['index.ts', 'terminal-page/main.ts'],
  mainFields: ['react-native', 'browser', 'main'],
  conditions: ['react-native'],
  resolveExtensions: ['.ios', '.native', ''].flatMap((platformSuffix) =>
    ['.ts', '.tsx', '.js', '.json'].map((extension) => platformSuffix + extension),
  ),
  define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
  loader: { '.js': 'jsx', '.png': 'empty', '.ttf': 'empty' },
  external: ['react-native', '@react-native/*', './src/generated/*'],
};

const HOST_HELPER_OPTIONS: BuildOptions = {
  entryPoints: ['host-helper/main.ts'],
  platform: 'node',
};

function tracePackageDirectories(options: BuildOptions): string[] {
  const { metafile } = buildSync({
    ...options,
    absWorkingDir: ROOT_DIRECTORY,
    bundle: true,
    logLevel: 'error',
    metafile: true,
    outdir: 'dist',
    write: false,
  });
  return compact(
    Object.keys(metafile.inputs).map((filePath) => PACKAGE_DIRECTORY_PATTERN.exec(filePath)?.[0]),
  );
}

/** Returns the directory of each npm package that has code or assets in a release build. */
export function listShippedPackages(): string[] {
  const declaredDirectories = [...Object.keys(dependencies), ...UNTRACEABLE_PACKAGES]
    .filter((name) => !BUILD_PACKAGES.includes(name))
    .map((name) => `node_modules/${name}`);
  const tracedDirectories = [APP_OPTIONS, HOST_HELPER_OPTIONS].flatMap(tracePackageDirectories);
  return uniq([...declaredDirectories, ...tracedDirectories]).map((directory) =>
    path.join(ROOT_DIRECTORY, directory),
  );
}
