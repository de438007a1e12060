import de from './locales/de';
import en from './locales/en';
import pl from './locales/pl';

export const resources = {
  en: { translation: en },
  de: { translation: de },
  pl: { translation: pl },
};
