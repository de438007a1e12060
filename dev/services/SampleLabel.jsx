import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/components/Text';
import { Touchable } from '../../src/components/Touchable';
import { spacing } from '../../src/theme';

export const LABEL_WIDTH = 168;
const BAR_COUNT = 30;

// The bars only resemble a barcode. They differ between codes, but encode nothing.
function listBarStyles(code) {
  return Array.from({ length: BAR_COUNT }, (_value, index) => {
    const seed = code.charCodeAt(index % code.length) + index * index;
    return { flex: 1 + (seed % 3), marginRight: 1 + (seed % 4 === 0 ? 3 : 1) };
  });
}

export function SampleLabel({ code, caption, ...touchableProps }) {
  return (
    <Touchable
      aria-label={`Sample label ${code}`}
      style={styles.label}
      {...touchableProps}
    >
      <View style={styles.bars}>
        {listBarStyles(code).map((barStyle, index) => (
          <View key={index} style={[styles.bar, barStyle]} />
        ))}
      </View>
      <Text variant="badge" color="onAccent" numberOfLines={1}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {
    width: LABEL_WIDTH,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: 2,
    backgroundColor: '#F4F1E8',
    transform: [{ rotate: '-2deg' }],
  },
  bars: { flexDirection: 'row', alignSelf: 'stretch', height: 38 },
  bar: { backgroundColor: '#111111' },
});
