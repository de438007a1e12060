import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { evaluateEntry, hasOperator } from '../../domain/keypadEntry';
import { calculateDifference } from '../../domain/quantity';
import { useFormatters } from '../../hooks/useFormatters';
import { QUANTITY_ERROR_KEYS } from '../../i18n/textKeys';
import { createStyleHook, radii, spacing } from '../../theme';
import { Difference } from '../Difference';
import { Icon } from '../Icon';
import { ItemHeading } from '../ItemHeading';
import { Text } from '../Text';
import { BLANK_QUANTITY, LargeQuantity } from './LargeQuantity';

/** Shows the item, the typed `entry` with its result, and the difference from `referenceQty`. */
export function KeypadDisplay({ item, details, referenceQty = null, entry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decimalSign, formatNumber } = useFormatters();
  const { quantity, error } = evaluateEntry(entry, item.unit);
  const isCalculation = hasOperator(entry);
  const typedText = entry.expression
    .replace(/\./g, decimalSign)
    .replace(/\*/g, ' × ')
    .replace(/\+/g, ' + ');
  const resultText = quantity === null ? '' : formatNumber(quantity);

  return (
    <View>
      <ItemHeading
        item={item}
        details={details}
        trailing={
          <View style={styles.difference}>
            {quantity !== null && referenceQty !== null && (
              <Difference
                variant="screenTitle"
                value={calculateDifference(referenceQty, quantity)}
              />
            )}
          </View>
        }
      />
      <View
        accessible
        role="status"
        aria-live="polite"
        style={[styles.field, error && styles.invalidField]}
      >
        <Text
          variant="screenTitle"
          color="textSecondary"
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.fill}
        >
          {isCalculation && typedText}
        </Text>
        <LargeQuantity
          text={(isCalculation ? resultText : typedText) || BLANK_QUANTITY}
          unit={item.unit}
          color={error ? 'error' : 'text'}
        />
      </View>
      <View aria-live="assertive" style={styles.errorRow}>
        {error && (
          <>
            <Icon name="alert-circle" size={16} color="error" />
            <Text variant="badge" color="error" style={styles.fill}>
              {t(QUANTITY_ERROR_KEYS[error])}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  fill: { flex: 1 },
  // The reserved width keeps the description from wrapping differently with each key.
  difference: { minWidth: 64, alignItems: 'flex-end' },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 68,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.field,
  },
  invalidField: { borderColor: colors.error },
  // The row keeps its height without an error, so that the keys do not move.
  errorRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: spacing.xl,
    paddingHorizontal: spacing.xs,
  },
}));
