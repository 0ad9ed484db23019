// Hermes has no Intl.PluralRules; without it French reads "0 notes". The FormatJS polyfill
// is no substitute: it requires Intl.Locale, which Hermes lacks too.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/shared/content';

import * as namespaces from './namespaces';

type Namespaces = typeof namespaces;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['en'] };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    defaultNS: 'common',
    resources: { [language]: getResources(language) },
    initAsync: false,
    // React renders text nodes, so HTML escaping would only corrupt the user's words.
    interpolation: { escapeValue: false }
  });
  return instance;
}

function getResources(language: Language) {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, messages]) => [name, messages[language]])
  );
}
