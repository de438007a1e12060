// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { DEFAULT_LANGUAGE, findLocale } from './languages';
import { resources } from './resources';

export function createI18n(language, deviceLocales) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources,
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  // The built-in format ignores the device's region, and creates and keeps an
  // Intl.NumberFormat for each distinct set of interpolated values.
  const numberFormats = {};
  i18n.services.formatter.add('number', (value, textLanguage) => {
    numberFormats[textLanguage] ??= new Intl.NumberFormat(
      findLocale(textLanguage, deviceLocales),
    );
    return numberFormats[textLanguage].format(value);
  });
  return i18n;
}
