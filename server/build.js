import { rename } from 'node:fs/promises';
import { pid } from 'node:process';
import { build } from 'esbuild';

const temporaryPath = `dist/main.${pid}.js`;

await build({
  entryPoints: ['src/main.ts'],
  outfile: temporaryPath,
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
});
// The rename is atomic, so a relay that starts during a build never loads a partial file.
await rename(temporaryPath, 'dist/main.js');
