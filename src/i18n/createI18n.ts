import 'intl-pluralrules';
import { memoize, noop } from 'es-toolkit';
import type { BackendModule, i18n as I18n } from 'i18next';
import { createInstance } from 'i18next';
import * as z from 'zod';
import { translationJsonByLanguage } from '../generated/translations';
import { SOURCE_LANGUAGE } from './languages';
import { englishResources } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

const namespacesSchema = z.record(z.string(), z.looseObject({}));

/** Reads synchronously, so a language change takes effect in the next render. */
function createBundledBackend(): BackendModule {
  const parseNamespaces = memoize((language: string) =>
    namespacesSchema.parse(JSON.parse(translationJsonByLanguage[language] ?? '{}')),
  );
  return {
    type: 'backend',
    init: noop,
    read: (language, namespace, callback) => callback(null, parseNamespaces(language)[namespace]),
  };
}

export function createI18n(language = SOURCE_LANGUAGE): I18n {
  const i18n = createInstance().use(createBundledBackend());
  // eslint-disable-next-line @typescript-eslint/no-floating-promises -- initAsync is false.
  i18n.init({
    resources: { [SOURCE_LANGUAGE]: englishResources },
    partialBundledLanguages: true,
    lng: language,
    fallbackLng: SOURCE_LANGUAGE,
    load: 'currentOnly',
    ns: Object.keys(englishResources),
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
