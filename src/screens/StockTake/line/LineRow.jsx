import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  MIN_TILE_WIDTH,
  QuantityTile,
} from '../../../components/quantity/QuantityTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLayout } from '../../../hooks/useLayout';
import { activateLine } from '../../../store/counts/slice';
import { spacing, textVariants } from '../../../theme';
import { useOpenSheet } from '../sheets/useOpenSheet';
import { LineBadge } from './LineBadge';
import { LineCard } from './LineCard';
import { LineDetails, LineDifference } from './LineDetails';
import { useLineLabel } from './useLineLabel';
import { useLineView } from './useLineView';

const TEXT_HEIGHT =
  textVariants.bodyBold.lineHeight +
  textVariants.secondary.lineHeight +
  textVariants.label.lineHeight;

/** Every row has this height. */
export function useLineRowHeight() {
  const { fontScale } = useWindowDimensions();
  return Math.ceil(TEXT_HEIGHT * Math.max(fontScale, 1)) + spacing.xxl;
}

/** A collapsed line. A press activates it, and a press on its quantity also opens the keypad. */
export const LineRow = memo(function LineRow({ item, isActive }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const { isHandheld, isTablet } = useLayout();
  const { fontScale } = useWindowDimensions();
  // With enlarged text, the tile needs the row's full height.
  const isTileBelowDescription = isHandheld && fontScale <= 1;
  const height = useLineRowHeight();
  const line = useLineView(item);
  const label = useLineLabel(item, line);

  function editCount() {
    dispatch(activateLine(item.id));
    if (!isTablet && !item.isTracked) {
      openSheet({ type: 'keypad', item });
    }
  }

  return (
    <LineCard isActive={isActive} style={[styles.row, { height }]}>
      <Touchable
        aria-label={label}
        aria-selected={isActive}
        onPress={() => dispatch(activateLine(item.id))}
        style={styles.texts}
      >
        <View style={isTileBelowDescription && styles.fullWidthDescription}>
          {/* Descriptions in one bin often differ only in a size at their end. */}
          <Text variant="bodyBold" numberOfLines={1} ellipsizeMode="middle">
            {item.description}
          </Text>
        </View>
        <LineDetails item={item} line={line} />
        <View style={styles.status}>
          <LineBadge item={item} line={line} />
          <LineDifference line={line} />
        </View>
      </Touchable>
      <Touchable
        aria-label={t('stockTake.enterCount', { number: item.number })}
        onPress={editCount}
        style={[
          styles.quantity,
          isTileBelowDescription && styles.bottomAligned,
        ]}
      >
        <QuantityTile
          quantity={line.countedQty}
          unit={item.unit}
          isCompact={isTileBelowDescription}
        />
      </Touchable>
    </LineCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  texts: { flex: 1, justifyContent: 'center', paddingLeft: spacing.md },
  fullWidthDescription: { marginRight: -(MIN_TILE_WIDTH + spacing.sm) },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  quantity: {
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  bottomAligned: {
    justifyContent: 'flex-end',
    paddingBottom: spacing.sm,
  },
});
