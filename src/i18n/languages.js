export const DEFAULT_LANGUAGE = 'en';

/** Each supported language's name for itself, by ISO 639-1 code. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  pl: 'Polski',
  ro: 'Română',
};

function getLanguageCode(locale) {
  return locale.split('-')[0];
}

/** Returns the first supported language of the device's `locales`. */
export function findDefaultLanguage(locales) {
  return (
    locales.map(getLanguageCode).find(code => code in LANGUAGE_NAMES) ??
    DEFAULT_LANGUAGE
  );
}

/** Returns the device's regional variant of `language`, such as en-GB or es-MX, if it has one. */
export function findLocale(language, locales) {
  return locales.find(tag => getLanguageCode(tag) === language) ?? language;
}
