import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import { buildSync } from 'esbuild';
import writeFileAtomic from 'write-file-atomic';
import { version as appVersion } from '../package.json';

/** The bundled CommonJS packages load Node's modules with `require`. */
const BANNER =
  "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);";

function bundleEntryPoint(relativePath: string, options: BuildOptions = {}): string {
  const { outputFiles } = buildSync({
    ...options,
    absWorkingDir: __dirname,
    entryPoints: [relativePath],
    bundle: true,
    write: false,
    format: 'esm',
    platform: 'node',
    target: 'node20',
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
      OPENCODE_PLUGIN_SOURCE: JSON.stringify(bundleEntryPoint('agents/opencodePlugin.ts')),
    },
  });
}

/** Skips an identical file, so that Metro does not reload the app. */
function writeIfChanged(relativePath: string, content: string): void {
  const filePath = path.join(__dirname, relativePath);
  if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileAtomic.sync(filePath, content);
  }
}

const contentHash = createHash('sha256').update(bundleHelper(appVersion)).digest('hex');
const version = `${appVersion}+${contentHash.slice(0, 8)}`;
const source = bundleHelper(version);

writeIfChanged('dist/helper.mjs', source);
writeIfChanged(
  '../src/generated/hostHelperBundle.ts',
  `export const hostHelperVersion: string = ${JSON.stringify(version)};\n` +
    `export const hostHelperSource: string = ${JSON.stringify(source)};\n`,
);
