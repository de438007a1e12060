import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { selectBinStock } from '../../store/catalog/selectors';
import { selectUnbookedCountsByBinId } from '../../store/counts/selectors';
import { createStyleHook, spacing, textVariants } from '../../theme';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';

const TEXT_HEIGHT =
  textVariants.bodyBold.lineHeight + textVariants.secondary.lineHeight;

/** Every row has this height, so a list can jump to any of 10,000 without measuring them. */
export function useBinRowHeight() {
  const { fontScale } = useWindowDimensions();
  return Math.ceil(TEXT_HEIGHT * Math.max(fontScale, 1)) + 2 * spacing.lg;
}

function useBinSummary(bin) {
  const { t } = useTranslation();
  const itemCount = useSelector(
    state => selectBinStock(state, bin.id)?.quantities.size ?? null,
  );
  const unbookedCount = useSelector(
    state => selectUnbookedCountsByBinId(state).get(bin.id) ?? 0,
  );

  if (unbookedCount > 0) {
    const text = t('binPicker.unbookedCount', { count: unbookedCount });
    return { icon: 'pencil', tone: 'info', text };
  }
  if (itemCount === null) {
    return { icon: 'archive-outline', text: bin.label };
  }
  const text =
    itemCount === 0
      ? t('binPicker.empty')
      : t('binPicker.itemCount', { count: itemCount });
  return { icon: 'archive-outline', text };
}

export const BinRow = memo(function BinRow({
  bin,
  isSelected = false,
  isFirst,
  isLast,
  onSelect,
}) {
  const styles = useStyles();
  const height = useBinRowHeight();
  const { icon, tone, text } = useBinSummary(bin);

  return (
    <ListRow
      title={bin.code}
      subtitle={text}
      leading={<IconTile icon={icon} tone={tone} />}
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
