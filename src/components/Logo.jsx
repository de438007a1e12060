import Svg, { Path } from 'react-native-svg';

import { useColors } from '../theme';

/** The mark: four tally strokes, crossed by a fifth. It is drawn for a header-colored background. */
export function Logo({ size }) {
  const colors = useColors();

  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        d="M10.5 8v32M19.5 8v32M28.5 8v32M37.5 8v32"
        stroke={colors.onHeader}
        strokeWidth={4.4}
        strokeLinecap="round"
      />
      <Path
        d="M4 33 44 15"
        stroke={colors.accent}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
