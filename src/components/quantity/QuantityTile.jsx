import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { BLANK_QUANTITY } from './LargeQuantity';

const MAX_FULL_SIZE_LENGTH = 7;

/** The quantity at the end of a row. `quantity` is null if it is blank. */
export function QuantityTile({ quantity, unit }) {
  const styles = useStyles();
  const { formatNumber, formatUnit } = useFormatters();
  const isBlank = quantity === null;
  const text = isBlank ? BLANK_QUANTITY : formatNumber(quantity);

  return (
    <View style={[styles.tile, isBlank ? styles.blank : styles.filled]}>
      <Text
        variant={text.length > MAX_FULL_SIZE_LENGTH ? 'button' : 'count'}
        color={isBlank ? 'textSecondary' : 'text'}
      >
        {text}
      </Text>
      <Text variant="badge" color="textSecondary" numberOfLines={1}>
        {formatUnit(unit)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: {
    minWidth: 76,
    minHeight: sizes.mainControl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
  filled: { backgroundColor: colors.surfaceVariant },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
