import { StyleSheet, View } from 'react-native';

import { getContainerColor, radii, spacing, useColors } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted message. It spans the screen, or has round corners inside a form (`isInline`). */
export function Banner({
  tone,
  icon,
  text,
  trailing,
  isInline = false,
  onPress,
  style,
}) {
  const backgroundColor = getContainerColor(useColors(), tone);
  const bannerStyle = [
    styles.banner,
    isInline && styles.inline,
    { backgroundColor },
    style,
  ];
  const content = (
    <>
      <Icon name={icon} size={20} color={tone} />
      <Text variant="label" color={tone} style={styles.text}>
        {text}
      </Text>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable aria-live="polite" onPress={onPress} style={bannerStyle}>
      {content}
      <Icon name="chevron-right" size={20} color={tone} />
    </Touchable>
  ) : (
    <View role="alert" aria-live="polite" style={bannerStyle}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  inline: { paddingVertical: spacing.md, borderRadius: radii.card },
  text: { flexGrow: 1, flexShrink: 1 },
});
