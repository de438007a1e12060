import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../theme';

const PATHS = {
  bottom: 'M0 96Q55 104 100 0V100H0Z',
  right: 'M96 0Q104 55 0 100H100V0Z',
};

/** Covers the 'bottom' or 'right' `side` of its parent with a curve that is `depth` dp deep. */
export function CurvedEdge({ side, depth }) {
  const colors = useColors();
  const size = side === 'bottom' ? { height: depth } : { width: depth };

  return (
    <View aria-hidden style={[styles[side], size]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Path d={PATHS[side]} fill={colors.background} />
      </Svg>
    </View>
  );
}

// The overlap of 1 dp prevents a hairline at fractional pixel densities.
const styles = StyleSheet.create({
  bottom: { position: 'absolute', left: 0, right: 0, bottom: -1 },
  right: { position: 'absolute', top: 0, bottom: 0, right: -1 },
});
