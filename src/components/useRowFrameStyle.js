import { createStyleHook, radii } from '../theme';

/** Returns the style with which a row draws its part of a card. */
export function useRowFrameStyle({ isFirst, isLast }) {
  const styles = useStyles();
  return [styles.row, isFirst && styles.first, isLast && styles.last];
}

const useStyles = createStyleHook(colors => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
