import { createInstance, type i18n } from 'i18next';

import { type Language, LANGUAGES, LOCALES } from '../domain/language';
import * as stringGroups from './strings';

function collectStrings(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(stringGroups).map(([name, group]) => [name, group[language]]),
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: LOCALES[language],
    fallbackLng: false,
    resources: Object.fromEntries(
      LANGUAGES.map((code) => [LOCALES[code], { translation: collectStrings(code) }]),
    ),
    initAsync: false,
    // React Native renders text as text, so there is no HTML to escape.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
