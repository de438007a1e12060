import { useWindowDimensions, View } from 'react-native';

import { useRowFrameStyle } from '../../components/useRowFrameStyle';
import { createStyleHook, sizes, spacing } from '../../theme';

const NARROW_COLUMN = { width: 62, maxDigits: 5, minWindowWidth: 360 };
const WIDE_COLUMN = { width: 120, minWindowWidth: sizes.formWidth };

/** Returns whether the quantities of `rows` are too long to stand beside the item. */
export function useIsTableStacked(rows) {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const isLong = quantity => String(quantity).length > NARROW_COLUMN.maxDigits;

  return (
    scaledWidth < NARROW_COLUMN.minWindowWidth ||
    (scaledWidth < WIDE_COLUMN.minWindowWidth &&
      rows.some(row => isLong(row.systemQty) || isLong(row.countedQty)))
  );
}

/** A row of `children` and three `cells`, which go below the children if `isStacked`. */
export function TableRow({
  cells,
  isStacked,
  isShaded = false,
  isFirst = false,
  isLast = false,
  children,
  ...viewProps
}) {
  const styles = useStyles();
  const frameStyle = useRowFrameStyle({ isFirst, isLast });
  const { width, fontScale } = useWindowDimensions();
  const column =
    width / fontScale < WIDE_COLUMN.minWindowWidth
      ? NARROW_COLUMN
      : WIDE_COLUMN;
  const cellSize = isStacked
    ? styles.stackedCell
    : { minWidth: column.width * fontScale };

  return (
    <View
      style={[
        frameStyle,
        styles.row,
        !isStacked && styles.horizontal,
        isShaded && styles.shaded,
      ]}
      {...viewProps}
    >
      <View style={!isStacked && styles.fill}>{children}</View>
      <View style={styles.cells}>
        {cells.map((cell, index) => (
          <View key={index} style={[styles.cell, cellSize]}>
            {cell}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  shaded: { backgroundColor: colors.surfaceVariant },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
  },
  cell: { alignItems: 'flex-end', paddingLeft: spacing.xs },
  stackedCell: { minWidth: '33%', paddingLeft: spacing.md },
  fill: { flex: 1 },
}));
