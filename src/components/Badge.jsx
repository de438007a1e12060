import { StyleSheet, View } from 'react-native';

import { getContainerColor, radii, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Shows a state as an icon, a word and a color. */
export function Badge({ tone, icon, label }) {
  const backgroundColor = getContainerColor(useColors(), tone);

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={15} color={tone} />
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 24,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
