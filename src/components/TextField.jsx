import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useWedgePause } from '../scanner/useWedgePause';
import {
  createStyleHook,
  fonts,
  radii,
  sizes,
  spacing,
  textVariants,
  useColors,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A text input with its label above and its `error` below. Without `label`, pass `aria-label`. */
export function TextField({
  label,
  icon,
  trailing,
  error,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useWedgePause(isFocused);

  return (
    <View style={styles.field}>
      {label && (
        <Text variant="label" style={styles.caption}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error && styles.invalidBox,
          error && isFocused && styles.focusedInvalidBox,
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          disableFullscreenUI
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error && (
        <Text role="alert" variant="label" color="error" style={styles.caption}>
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: { gap: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.mainControl,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focusedBox: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalidBox: { borderColor: colors.error },
  focusedInvalidBox: { boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.sm,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.medium,
    fontSize: textVariants.body.fontSize,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 132,
    paddingVertical: spacing.md,
    verticalAlign: 'top',
  },
}));
