import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useRowFrameStyle } from './useRowFrameStyle';

/** Returns the `isFirst` and `isLast` props of the row at `index`. */
export function getRowPosition(index, rowCount) {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/**
 * One row of a card. Each row draws its part of the card, so that a long list can be virtualized.
 * `children` appear below the title and the subtitle.
 */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  hasChevron = false,
  isFirst = false,
  isLast = false,
  isSingleLine = false,
  onPress,
  style,
  children,
  ...containerProps
}) {
  const frameStyle = useRowFrameStyle({ isFirst, isLast });
  const Container = onPress ? Touchable : View;
  const truncation = isSingleLine
    ? { numberOfLines: 1, ellipsizeMode: 'middle' }
    : { numberOfLines: 2 };

  return (
    <Container
      onPress={onPress}
      style={[frameStyle, styles.row, style]}
      {...containerProps}
    >
      {leading}
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="bodyBold" color={titleColor} {...truncation}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary" {...truncation}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.mainControl,
    padding: spacing.md,
  },
  texts: { flex: 1 },
});
