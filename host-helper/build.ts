import { createHash } from 'node:crypto';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { buildSync } from 'esbuild';
import { version as appVersion } from '../package.json';
import { writeIfChanged } from '../scripts/writeIfChanged';

/** The globals that the bundled CommonJS packages use. */
const BANNER = [
  "import { createRequire } from 'node:module';",
  'const require = createRequire(import.meta.url);',
  'const __filename = process.argv[1];',
].join('\n');

function bundleEntryPoint(relativePath: string, options: BuildOptions = {}): string {
  const { outputFiles } = buildSync({
    absWorkingDir: __dirname,
    entryPoints: [relativePath],
    bundle: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    ...options,
    write: false,
  });
  return outputFiles.map((outputFile) => outputFile.text).join('');
}

function bundleHelper(version: string): string {
  return bundleEntryPoint('main.ts', {
    minify: true,
    mainFields: ['module', 'main'],
    external: ['bufferutil', 'utf-8-validate'],
    banner: { js: BANNER },
    define: {
      HELPER_VERSION: JSON.stringify(version),
      HOOK_CLIENT_SOURCE: JSON.stringify(bundleEntryPoint('hookMain.ts', { format: 'cjs' })),
      OPENCODE_PLUGIN_SOURCE: JSON.stringify(bundleEntryPoint('agents/opencodePlugin.ts')),
    },
  });
}

const contentHash = createHash('sha256').update(bundleHelper(appVersion)).digest('hex');
const version = `${appVersion}+${contentHash.slice(0, 8)}`;
const source = bundleHelper(version);

writeIfChanged(path.join(__dirname, 'dist/helper.mjs'), source);
writeIfChanged(
  path.join(__dirname, '../src/generated/hostHelperBundle.ts'),
  `export const hostHelperVersion: string = ${JSON.stringify(version)};\n` +
    `export const hostHelperSource: string = ${JSON.stringify(source)};\n`,
);
