// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import type { Locale } from '@chaikha/domain';
import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';

import * as messagesByFeature from './messages';

type Translation = { [Feature in keyof typeof messagesByFeature]: (typeof messagesByFeature)[Feature]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

function getResource(locale: Locale) {
  const entries = Object.entries(messagesByFeature).map(([feature, messages]) => [feature, messages[locale]]);
  return { translation: Object.fromEntries(entries) };
}

export function createTranslator(locale: Locale) {
  const translator = createInstance({
    lng: locale,
    resources: { en: getResource('en'), th: getResource('th') },
    initAsync: false,
    // React Native renders text as text; HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  void translator.init();
  return translator;
}

/** Derived from `t`, because React Compiler would keep the first value of the mutable `i18n.language`. */
export function useLocale(): Locale {
  const { t } = useTranslation();
  return t('common.locale') === 'th' ? 'th' : 'en';
}
