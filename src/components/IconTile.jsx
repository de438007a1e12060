import { StyleSheet, View } from 'react-native';

import { getContainerColor, radii, useColors } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'neutral' }) {
  const backgroundColor = getContainerColor(useColors(), tone);

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color={tone === 'neutral' ? 'primary' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});
