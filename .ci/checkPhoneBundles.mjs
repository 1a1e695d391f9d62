// Usage: node .ci/checkPhoneBundles.mjs EXPORT_DIRECTORY, after `expo export --source-maps`.
// Fails if the iOS or Android bundle contains development or test code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ENTRY_SOURCE = '/index.ts';
const TOOLING_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

/** Returns the bundled source paths, which start with a slash for the project root. */
function readBundledSources(bundleDirectory) {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

const exportDirectory = process.argv[2] ?? 'dist';

for (const platform of ['ios', 'android']) {
  const sources = readBundledSources(path.join(exportDirectory, '_expo/static/js', platform));
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));

  assert(sources.includes(ENTRY_SOURCE), `no ${platform} source map lists ${ENTRY_SOURCE}`);
  assert(toolingSources.length === 0, `the ${platform} bundle has ${toolingSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} sources, none from dev/, test/, e2e/ or bench/`);
}
