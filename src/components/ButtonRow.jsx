import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Shares one row between buttons, and wraps when their labels do not fit side by side. */
export function ButtonRow({ children, style }) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(
        children,
        button => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
