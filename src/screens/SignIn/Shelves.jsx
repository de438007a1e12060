import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../../theme';

const COLUMN_WIDTH = 58;
const SHELF_HEIGHT = 78;
const BOARD_HEIGHT = 5;
const BOX_WIDTH = 48;
// One row per shelf. 0 is an empty bin.
const BOX_HEIGHTS = [
  [30, 0, 46, 36, 54, 0, 38, 46],
  [50, 34, 0, 44, 38, 54, 30, 38],
  [0, 42, 30, 0, 40, 48, 0, 32],
  [38, 0, 54, 30, 0, 36, 52, 44],
];

/** The hero's background: faint shelves with boxes, which fade out toward the left. */
export function Shelves({ shelfCount }) {
  const colors = useColors();
  const width = BOX_HEIGHTS[0].length * COLUMN_WIDTH;
  const height = shelfCount * SHELF_HEIGHT;

  function renderShelf(_value, shelfIndex) {
    const boardTop = (shelfIndex + 1) * SHELF_HEIGHT - BOARD_HEIGHT;
    const boxHeights = BOX_HEIGHTS[shelfIndex % BOX_HEIGHTS.length];
    return (
      <G key={shelfIndex} fill={colors.onHeaderSecondary}>
        {boxHeights.map((boxHeight, columnIndex) => (
          <Rect
            key={columnIndex}
            x={columnIndex * COLUMN_WIDTH + 14}
            y={boardTop - boxHeight - 2}
            width={BOX_WIDTH}
            height={boxHeight}
            rx={5}
            fillOpacity={0.08}
          />
        ))}
        <Rect
          y={boardTop}
          width={width}
          height={BOARD_HEIGHT}
          fillOpacity={0.13}
        />
      </G>
    );
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMaxYMid slice"
      >
        <Defs>
          <LinearGradient id="fade" x1={0} y1={0} x2={1} y2={0}>
            <Stop offset={0.35} stopColor={colors.header} stopOpacity={1} />
            <Stop offset={1} stopColor={colors.header} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {Array.from({ length: shelfCount }, renderShelf)}
        <Rect width={width} height={height} fill="url(#fade)" />
      </Svg>
    </View>
  );
}
