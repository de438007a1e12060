import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

/** An item's description beside `trailing`, and its `details` below. */
export function ItemHeading({
  item,
  details,
  trailing,
  hasFullDescription = false,
}) {
  return (
    <View>
      <View style={styles.row}>
        <Text
          role="heading"
          variant="bodyBold"
          numberOfLines={hasFullDescription ? undefined : 2}
          style={styles.description}
        >
          {item.description}
        </Text>
        {trailing}
      </View>
      <Text variant="secondary" color="textSecondary">
        {details}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  description: { flex: 1, paddingVertical: 1 },
});
