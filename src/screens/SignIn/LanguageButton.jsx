import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { createStyleHook, radii, spacing } from '../../theme';

export function LanguageButton({ onPress }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const language = LANGUAGE_NAMES[i18n.language];

  return (
    <Touchable
      aria-label={t('signIn.changeLanguage', { language })}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name="translate" size={20} color="onHeader" />
      <Text variant="label" color="onHeader">
        {language}
      </Text>
      <Icon name="menu-down" color="onHeader" />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.heroControl,
  },
}));
