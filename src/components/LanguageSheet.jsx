import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { LANGUAGE_NAMES } from '../i18n/languages';
import { updatePreferences } from '../store/preferences/slice';
import { Button } from './Button';
import { Icon } from './Icon';
import { getRowPosition, ListRow } from './ListRow';
import { Sheet } from './Sheet';

const LANGUAGES = Object.keys(LANGUAGE_NAMES);

export function LanguageSheet({ onClose }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();

  function chooseLanguage(language) {
    dispatch(updatePreferences({ language }));
    onClose();
  }

  return (
    <Sheet
      title={t('common.language')}
      onClose={onClose}
      secondaryAction={
        <Button
          variant="secondary"
          label={t('common.close')}
          onPress={onClose}
        />
      }
    >
      <View role="radiogroup">
        {LANGUAGES.map((language, index) => (
          <ListRow
            key={language}
            role="radio"
            aria-checked={language === i18n.language}
            title={LANGUAGE_NAMES[language]}
            trailing={language === i18n.language && <Icon name="check" />}
            onPress={() => chooseLanguage(language)}
            {...getRowPosition(index, LANGUAGES.length)}
          />
        ))}
      </View>
    </Sheet>
  );
}
