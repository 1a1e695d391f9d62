import 'intl-pluralrules';
import type { i18n as I18n } from 'i18next';
import { createInstance } from 'i18next';
import { englishResources } from './locales/en';

const RESOURCES = { en: englishResources };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/** Returns the first supported language among the user's `preference` and the device's tags. */
export function resolveLanguage(preference: string, deviceLanguageTags: string[]): string {
  return [preference, ...deviceLanguageTags].find((tag) => tag in RESOURCES) ?? 'en';
}

export function createI18n(): I18n {
  const i18n = createInstance();
  // eslint-disable-next-line @typescript-eslint/no-floating-promises -- initAsync is false.
  i18n.init({
    resources: RESOURCES,
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
