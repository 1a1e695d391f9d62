import { flattenObject, uniq } from 'es-toolkit';
import { readLocale } from '../../scripts/readLocale';
import { createI18n } from './createI18n';
import { LANGUAGES, SOURCE_LANGUAGE } from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** i18next placeholders, nested keys and the tags of the Trans component. */
const PLACEHOLDER = /\{\{[^}]+\}\}|\$t\([^)]+\)|<\/?\w+\s*\/?>/g;

const sourceTexts = flattenObject(readLocale(SOURCE_LANGUAGE));

function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return uniq(
    Object.keys(sourceTexts).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    ),
  );
}

/** A singular form may spell out its count. */
function getPlaceholders(key, text) {
  const placeholders = uniq(text.match(PLACEHOLDER) ?? []).sort();
  return placeholders
    .filter((name) => !(key.endsWith('_one') && name.startsWith('{{count')))
    .join();
}

describe.each(LANGUAGES)('language %s', (language) => {
  const readTexts = () => flattenObject(readLocale(language));

  it('has exactly the source keys, with its own plural forms', () => {
    expect(Object.keys(readTexts()).sort()).toEqual(getExpectedKeys(language).sort());
  });

  it('keeps every placeholder', () => {
    const mismatches = Object.entries(readTexts()).filter(([key, text]) => {
      const sourceText = sourceTexts[key] ?? sourceTexts[key.replace(PLURAL_SUFFIX, '_other')];
      return getPlaceholders(key, text) !== getPlaceholders(key, sourceText ?? '');
    });

    expect(mismatches).toEqual([]);
  });

  it('is available without a restart', async () => {
    const i18n = createI18n();

    await i18n.changeLanguage(language);

    expect(i18n.t('hosts:welcome.title')).toBe(readTexts()['hosts.welcome.title']);
  });
});
