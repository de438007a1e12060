import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PIECE_UNIT } from '../../domain/quantity';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const KEY_ROWS = [
  ['1', '2', '3', 'Backspace'],
  ['4', '5', '6', '*'],
  ['7', '8', '9', '+'],
  ['.', '0', '00', 'Clear'],
];
const FUNCTION_KEYS = KEY_ROWS.map(keys => keys.at(-1));

/** `onKey` receives the keys of `applyKey`. */
export function KeypadKeys({ unit, onKey }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isHandheld } = useLayout();
  const { decimalSign } = useFormatters();
  const symbols = { '.': decimalSign, '*': '×', Clear: 'C' };
  const labels = {
    '.': t('keypad.decimalSign'),
    '*': t('keypad.times'),
    '+': t('keypad.plus'),
    Backspace: t('keypad.backspace'),
    Clear: t('keypad.clear'),
  };

  function renderKey(key) {
    const isFunctionKey = FUNCTION_KEYS.includes(key);
    // The key is dimmed but still reports a press, so that "1.5" pieces is an error and not 15.
    const isDimmed = key === '.' && unit === PIECE_UNIT;
    return (
      <Touchable
        key={key}
        aria-label={labels[key]}
        onPress={() => onKey(key)}
        style={[
          styles.key,
          isHandheld && styles.flexibleKey,
          isFunctionKey && styles.functionKey,
          isDimmed && styles.dimmedKey,
        ]}
      >
        {key === 'Backspace' ? (
          <Icon name="backspace-outline" color="info" />
        ) : (
          <Text variant="count" color={isFunctionKey ? 'info' : 'text'}>
            {symbols[key] ?? key}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.keys}>
      {KEY_ROWS.map(keys => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  keys: { flexGrow: 1, gap: spacing.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  // On a handheld the keys fill the height that the display leaves.
  flexibleKey: { minHeight: sizes.touchTarget },
  functionKey: { backgroundColor: colors.infoContainer },
  dimmedKey: { opacity: 0.4 },
}));
