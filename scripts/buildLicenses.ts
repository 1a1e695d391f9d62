import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { dependencies } from '../package.json';
import type { PackageLicense } from '../src/types/help.types';
import { writeIfChanged } from './writeIfChanged';

const MODULES_DIRECTORY = path.join(__dirname, '../node_modules');
/** Their own dependencies are compilers and command-line tools, which the app does not contain. */
const TOOLCHAIN_PACKAGE = /^(expo|react-native|expo-dev-client|@expo\/.*|@babel\/.*|@bacons\/.*)$/;
/** Development dependencies that ship inside the host helper's bundle. */
const HOST_HELPER_PACKAGES = [
  'commander',
  'jsonc-parser',
  'proper-lockfile',
  'uqr',
  'write-file-atomic',
  'ws',
];

const manifestSchema = z.object({
  version: z.string(),
  license: z.string().catch(''),
  dependencies: z.record(z.string(), z.string()).default({}),
});

function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8').trim())
    .join('\n\n');
}

const licenses: PackageLicense[] = [];
const packageNames = new Set([...Object.keys(dependencies), ...HOST_HELPER_PACKAGES]);

// A Set's iterator also visits the names that are added during the loop.
for (const name of packageNames) {
  const directory = path.join(MODULES_DIRECTORY, name);
  if (name.startsWith('@types/') || !existsSync(directory)) {
    continue;
  }
  const manifestText = readFileSync(path.join(directory, 'package.json'), 'utf8');
  const { version, license, ...manifest } = manifestSchema.parse(JSON.parse(manifestText));
  licenses.push({ name, version, license, text: readLicenseText(directory) });
  if (!TOOLCHAIN_PACKAGE.test(name)) {
    Object.keys(manifest.dependencies).forEach((dependency) => packageNames.add(dependency));
  }
}
licenses.sort((first, second) => first.name.localeCompare(second.name));

writeIfChanged(
  path.join(__dirname, '../src/generated/licenses.ts'),
  "import type { PackageLicense } from '../types/help.types';\n" +
    `export const packageLicenses: PackageLicense[] = ${JSON.stringify(licenses)};\n`,
);
