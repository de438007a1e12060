import { View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { createStyleHook, shadows, spacing } from '../theme';
import { Card } from './Card';
import { contentStyles } from './contentStyles';
import { Text } from './Text';

/** `stats` is a list of `{label, value, color?}`. `isBelowHeader` makes the tiles overlap the header. */
export function StatTiles({ stats, isBelowHeader = false, style }) {
  const styles = useStyles();
  const { isHandheld } = useLayout();

  return (
    <View>
      {isBelowHeader && (
        <View
          style={[
            styles.headerExtension,
            isHandheld && styles.handheldExtension,
          ]}
        />
      )}
      <View
        style={[
          styles.row,
          isBelowHeader && [contentStyles.list, styles.headerRow],
          isHandheld && styles.narrowRow,
          style,
        ]}
      >
        {stats.map(({ label, value, color }) => (
          <Card
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={[styles.tile, isBelowHeader && styles.raisedTile]}
          >
            <Text
              variant="secondary"
              color="textSecondary"
              style={styles.label}
            >
              {label}
            </Text>
            <Text variant="count" color={color}>
              {value}
            </Text>
          </Card>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  headerExtension: {
    position: 'absolute',
    width: '100%',
    height: 34,
    backgroundColor: colors.titleBar,
  },
  handheldExtension: { backgroundColor: colors.header },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  narrowRow: { gap: spacing.xs },
  headerRow: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  tile: {
    flexGrow: 1,
    minWidth: '21%',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
  raisedTile: { boxShadow: shadows.raised },
  label: { textAlign: 'center' },
}));
