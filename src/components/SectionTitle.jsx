import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

export function SectionTitle({ children }) {
  return (
    <Text
      role="heading"
      variant="label"
      color="textSecondary"
      style={styles.title}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
