import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormattersContext } from '../hooks/useFormatters';
import { useServices } from '../hooks/useServices';
import { selectChosenLanguage } from '../store/preferences/selectors';
import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';
import { findDefaultLanguage } from './languages';

export function LanguageProvider({ children }) {
  const { device } = useServices();
  const language =
    useSelector(selectChosenLanguage) ?? findDefaultLanguage(device.locales);
  const [i18n] = useState(() => createI18n(language, device.locales));
  const formatters = useMemo(
    () => createFormatters({ i18n, language, device }),
    [i18n, language, device],
  );

  useEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
