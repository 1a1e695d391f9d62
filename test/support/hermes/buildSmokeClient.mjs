/** Prints smokeClient.ts as one script, with only the syntax lowered that Hermes 0.12 lacks. */
import path from 'node:path';
import babel from '@babel/core';
import swc from '@swc/core';
import { buildSync } from 'esbuild';

const { outputFiles } = buildSync({
  entryPoints: [path.join(import.meta.dirname, 'smokeClient.ts')],
  bundle: true,
  format: 'iife',
  target: 'es2020',
  supported: { 'async-await': false, 'async-generator': false, 'for-await': false },
  mainFields: ['module', 'main'],
  external: ['crypto'],
  write: false,
});

// swc is much faster than Babel, but does not lower Unicode property escapes.
const withoutClasses = swc.transformSync(outputFiles[0].text, {
  isModule: false,
  env: { targets: 'chrome 80', include: ['transform-classes', 'transform-block-scoping'] },
});
const withoutPropertyEscapes = babel.transformSync(withoutClasses.code, {
  plugins: ['@babel/plugin-transform-unicode-regex'],
  compact: true,
});

process.stdout.write(withoutPropertyEscapes.code);
