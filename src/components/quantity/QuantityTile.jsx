import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { BLANK_QUANTITY } from './LargeQuantity';

export const MIN_TILE_WIDTH = 76;

const MAX_FULL_SIZE_LENGTH = 7;

/** The quantity at the end of a row. `quantity` is null if it is blank. */
export function QuantityTile({ quantity, unit, isCompact = false }) {
  const styles = useStyles();
  const { formatNumber, formatUnit } = useFormatters();
  const isBlank = quantity === null;
  const text = isBlank ? BLANK_QUANTITY : formatNumber(quantity);

  return (
    <View
      style={[
        styles.tile,
        isCompact ? styles.compact : styles.fullHeight,
        isBlank ? styles.blank : styles.filled,
      ]}
    >
      <Text
        variant={text.length > MAX_FULL_SIZE_LENGTH ? 'button' : 'count'}
        color={isBlank ? 'textSecondary' : 'text'}
        style={isCompact && styles.compactQuantity}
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
    minWidth: MIN_TILE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
  fullHeight: { minHeight: sizes.mainControl },
  compact: { paddingBottom: spacing.xs },
  compactQuantity: { marginBottom: -spacing.xs },
  filled: { backgroundColor: colors.surfaceVariant },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
