import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const LOCALES_DIRECTORY = path.join(__dirname, '../src/i18n/locales');

/** Returns the content of each JSON file of `language`, by namespace. */
export function readLocale(language: string): Record<string, unknown> {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((fileName): [string, unknown] => [
      path.basename(fileName, '.json'),
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]),
  );
}
