import { readdirSync } from 'node:fs';
import path from 'node:path';
import { SOURCE_LANGUAGE } from '../src/i18n/languages';
import { LOCALES_DIRECTORY, readLocale } from './readLocale';
import { writeIfChanged } from './writeIfChanged';

// Each language stays a string, so that a launch parses only the one in use.
const jsonByLanguage = Object.fromEntries(
  readdirSync(LOCALES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && entry.name !== SOURCE_LANGUAGE)
    .map(({ name: language }) => [language, JSON.stringify(readLocale(language))]),
);

writeIfChanged(
  path.join(__dirname, '../src/generated/translations.ts'),
  `export const translationJsonByLanguage: Record<string, string> = ${JSON.stringify(jsonByLanguage)};\n`,
);
