import { createStyleHook, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One option of a single choice. */
export function Chip({ label, isSelected, onPress, style }) {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {isSelected && <Icon name="check" size={18} color="onPrimary" />}
      <Text
        variant="label"
        color={isSelected ? 'onPrimary' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1, textAlign: 'center' },
}));
