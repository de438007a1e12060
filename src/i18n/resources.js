import de from './locales/de';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';
import pl from './locales/pl';
import ro from './locales/ro';

export const resources = {
  en: { translation: en },
  de: { translation: de },
  es: { translation: es },
  fr: { translation: fr },
  pl: { translation: pl },
  ro: { translation: ro },
};
