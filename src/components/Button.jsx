import { ActivityIndicator } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { createStyleHook, radii, sizes, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  secondary: 'primary',
  text: 'primary',
};

/** `variant` is 'primary', 'secondary', 'danger' or 'text'. `isCompact` is for buttons inside cards. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const { isHandheld } = useLayout();
  const color = CONTENT_COLORS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        !isCompact && styles.fullHeight,
        isHandheld && styles.narrow,
        styles[variant],
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} size={22} color={color} />}
      <Text
        variant={isCompact ? 'bodyBold' : 'button'}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  fullHeight: { minHeight: sizes.mainControl },
  narrow: { paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.error },
  secondary: { borderWidth: 1, borderColor: colors.primary },
  text: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1, textAlign: 'center' },
}));
