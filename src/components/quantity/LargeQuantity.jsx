import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { spacing, textVariants } from '../../theme';
import { Text } from '../Text';

export const BLANK_QUANTITY = '–';

const FULL_SIZE_LENGTH = 5.5;
const HANDHELD_FULL_SIZE_LENGTH = 4.5;

/** The largest text on a screen. A long `text` gets a smaller font and keeps its line height. */
export function LargeQuantity({ text, unit, color }) {
  const { formatUnit } = useFormatters();
  const { isHandheld } = useLayout();
  const fullSizeLength = isHandheld
    ? HANDHELD_FULL_SIZE_LENGTH
    : FULL_SIZE_LENGTH;
  const fontSize =
    textVariants.activeCount.fontSize *
    Math.min(1, fullSizeLength / text.length);

  return (
    <View style={styles.row}>
      <Text
        variant="activeCount"
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {text}
      </Text>
      <Text
        variant="bodyBold"
        color="textSecondary"
        numberOfLines={1}
        style={styles.unit}
      >
        {formatUnit(unit)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
    maxWidth: '100%',
  },
  unit: { flexShrink: 1 },
});
