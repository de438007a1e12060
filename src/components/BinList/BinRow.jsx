import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { createStyleHook, spacing, textVariants } from '../../theme';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { useBinAppearance } from './useBinAppearance';

const TEXT_HEIGHT =
  textVariants.bodyBold.lineHeight + textVariants.secondary.lineHeight;

/** Every row has this height, so a list can jump to any of 10,000 without measuring them. */
export function useBinRowHeight() {
  const { fontScale } = useWindowDimensions();
  return Math.ceil(TEXT_HEIGHT * Math.max(fontScale, 1)) + 2 * spacing.lg;
}

/** `renderTrailing` receives the bin. */
export const BinRow = memo(function BinRow({
  bin,
  isSelected = false,
  isFirst,
  isLast,
  renderTrailing,
  onSelect,
}) {
  const styles = useStyles();
  const height = useBinRowHeight();
  const { icon, tone, text } = useBinAppearance(bin);

  return (
    <ListRow
      title={bin.code}
      subtitle={text}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={renderTrailing?.(bin)}
      hasChevron
      isFirst={isFirst}
      isLast={isLast}
      isSingleLine
      aria-selected={isSelected}
      onPress={() => onSelect(bin.id)}
      style={[{ height }, isSelected && styles.selected]}
    />
  );
});

const useStyles = createStyleHook(colors => ({
  selected: {
    backgroundColor: colors.surfaceVariant,
    boxShadow: `inset ${spacing.xs}px 0 0 ${colors.primary}`,
  },
}));
