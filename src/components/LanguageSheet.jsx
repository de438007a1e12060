import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { LANGUAGE_NAMES } from '../i18n/languages';
import { updatePreferences } from '../store/preferences/slice';
import { OptionSheet } from './OptionSheet';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({
  value,
  title,
}));

export function LanguageSheet({ onClose }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();

  return (
    <OptionSheet
      title={t('common.language')}
      options={OPTIONS}
      selectedValue={i18n.language}
      onSelect={language => dispatch(updatePreferences({ language }))}
      onClose={onClose}
    />
  );
}
