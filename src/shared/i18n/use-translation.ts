import type { i18n, Namespace, TFunction } from 'i18next';
import { createContext, use } from 'react';

import type { Language } from '@/shared/content';

import { createI18n } from './create-i18n';

export const LanguageContext = createContext<Language>('en');

const instances: Partial<Record<Language, i18n>> = {};
const translations = new Map<string, { t: unknown }>();

export function useLanguage(): Language {
  return use(LanguageContext);
}

/**
 * Returns the same `t` for the same language and namespaces. react-i18next's hook would copy the
 * i18next instance and subscribe to it in every component that mounts.
 */
export function useTranslation<const Ns extends Namespace>(namespaces: Ns): { t: TFunction<Ns> } {
  return getTranslation(useLanguage(), namespaces) as { t: TFunction<Ns> };
}

function getTranslation(language: Language, namespaces: Namespace) {
  const key = `${language}:${String(namespaces)}`;
  const instance = (instances[language] ??= createI18n(language));
  const defaultNamespace = typeof namespaces === 'string' ? namespaces : namespaces[0]!;
  const translation = translations.get(key) ?? { t: instance.getFixedT(null, defaultNamespace) };
  translations.set(key, translation);
  return translation;
}
