import { StyleSheet, Text as NativeText } from 'react-native';

import { textVariants, useColors } from '../theme';

const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of `textVariants`, and `color` is the name of a theme color. */
export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, styles[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  text: { fontVariant: ['tabular-nums'] },
});
