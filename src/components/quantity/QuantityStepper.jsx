import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { BLANK_QUANTITY, LargeQuantity } from './LargeQuantity';

/** `onStep` receives -1 or 1, and `onPress` opens a keypad. `quantity` is null if it is blank. */
export function QuantityStepper({ quantity, unit, onStep, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, formatQuantity } = useFormatters();
  const isBlank = quantity === null;

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={t('keypad.decrease')}
        disabled={!quantity}
        onPress={() => onStep(-1)}
        style={styles.step}
      />
      <Touchable
        aria-label={
          isBlank
            ? t('keypad.enterQuantity')
            : t('keypad.editQuantity', {
                quantity: formatQuantity(quantity, unit),
              })
        }
        onPress={onPress}
        style={[styles.quantity, isBlank && styles.blank]}
      >
        <LargeQuantity
          text={isBlank ? BLANK_QUANTITY : formatNumber(quantity)}
          unit={unit}
          color={isBlank ? 'textSecondary' : 'text'}
        />
      </Touchable>
      <IconButton
        icon="plus"
        label={t('keypad.increase')}
        onPress={() => onStep(1)}
        style={styles.step}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  step: {
    width: '20%',
    maxWidth: 80,
    minWidth: sizes.mainControl,
    minHeight: sizes.mainControl,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  quantity: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  blank: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
}));
