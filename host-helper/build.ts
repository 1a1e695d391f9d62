import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import writeFileAtomic from 'write-file-atomic';
import { version as appVersion } from '../package.json';

/** The bundled CommonJS packages load Node's modules with `require`. */
const BANNER =
  "import { createRequire } from 'node:module'; const require = createRequire(import.meta.url);";

function bundleHelper(version: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'main.ts')],
    bundle: true,
    minify: true,
    write: false,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    mainFields: ['module', 'main'],
    external: ['bufferutil', 'utf-8-validate'],
    banner: { js: BANNER },
    define: { HELPER_VERSION: JSON.stringify(version) },
  });
  return outputFiles.map((outputFile) => outputFile.text).join('');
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
