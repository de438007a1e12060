import { View } from 'react-native';

import { createStyleHook, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MAX_ACTIONS_WITH_ICONS = 2;

/** The buttons along a card's lower edge. `actions` is a list of `{label, icon, isMain, disabled, onPress}`. */
export function CardActions({ actions }) {
  const styles = useStyles();
  const hasIcons = actions.length <= MAX_ACTIONS_WITH_ICONS;

  function renderAction({ label, icon, isMain, ...touchableProps }) {
    const color = isMain ? 'info' : 'primary';
    return (
      <Touchable
        key={label}
        style={[styles.action, isMain && styles.mainAction]}
        {...touchableProps}
      >
        {hasIcons && <Icon name={icon} size={20} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return <View style={styles.row}>{actions.map(renderAction)}</View>;
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row', gap: 1 },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: colors.surfaceVariant,
  },
  mainAction: { backgroundColor: colors.infoContainer },
  label: { flexShrink: 1, textAlign: 'center' },
}));
