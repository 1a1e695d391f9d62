/** Each language's name for itself. The keys are the directory names under locales/. */
export const LANGUAGE_NAMES: Readonly<Record<string, string>> = {
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  'pt-BR': 'Português (Brasil)',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);
export const SOURCE_LANGUAGE = 'en';

/** A script subtag decides; without one, the region does. */
const TRADITIONAL_CHINESE_TAG = /^zh-(hant|tw|hk|mo)\b/i;

function getPrimarySubtag(languageTag: string): string {
  return languageTag.toLowerCase().replace(/-.*/, '');
}

function findLanguage(languageTag: string): string | undefined {
  if (TRADITIONAL_CHINESE_TAG.test(languageTag)) {
    return 'zh-Hant';
  }
  return LANGUAGES.find((language) => getPrimarySubtag(language) === getPrimarySubtag(languageTag));
}

/** Returns the first supported language among the user's `preference` and the device's tags. */
export function resolveLanguage(preference: string, deviceLanguageTags: string[]): string {
  return [preference, ...deviceLanguageTags].map(findLanguage).find(Boolean) ?? SOURCE_LANGUAGE;
}
