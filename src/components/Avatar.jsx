import { StyleSheet, View } from 'react-native';

import { radii, useColors } from '../theme';
import { Text } from './Text';

function getInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

export function Avatar({
  name,
  isLarge = false,
  color = 'primary',
  backgroundColor = 'surfaceVariant',
}) {
  const colors = useColors();

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        isLarge && styles.largeCircle,
        { backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Text
        variant={isLarge ? 'screenTitle' : 'badge'}
        color={color}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  largeCircle: { width: 52, height: 52 },
});
