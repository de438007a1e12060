import { View } from 'react-native';

import { createStyleHook, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;

export function IconButton({
  icon,
  label,
  color = 'primary',
  badgeCount = 0,
  style,
  ...touchableProps
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="onAccent" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    minWidth: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
