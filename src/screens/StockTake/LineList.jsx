import { useEffect, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { contentStyles } from '../../components/contentStyles';
import { useLayout } from '../../hooks/useLayout';
import {
  selectFilteredItemIds,
  selectRowItemsById,
} from '../../store/counts/binSelectors';
import {
  selectActiveItemId,
  selectLastScan,
} from '../../store/counts/selectors';
import { spacing, useColors } from '../../theme';
import { ActiveCard } from './line/ActiveCard';
import { LINE_GAP } from './line/LineCard';
import { LineRow, useLineRowHeight } from './line/LineRow';
import { useBinRefresh } from './useBinRefresh';
import { useScrollIntoView } from './useScrollIntoView';

/** The bin's lines. Their offsets are calculated, so the list can jump to any of thousands. */
export function LineList({ filter, emptyState }) {
  const { isHandheld, isTablet } = useLayout();
  const itemsById = useSelector(selectRowItemsById);
  const itemIds = useSelector(state => selectFilteredItemIds(state, filter));
  const activeIndex = itemIds.indexOf(useSelector(selectActiveItemId));
  const rowHeight = useLineRowHeight();
  const [cardHeight, setCardHeight] = useState(rowHeight);
  // On a tablet the active line stays a row, and the keypad pane has its controls.
  const hasCard = activeIndex !== -1 && !isTablet;
  const extraHeight = hasCard ? Math.max(0, cardHeight - rowHeight) : 0;
  const rowInterval = rowHeight + LINE_GAP;

  const scrollProps = useScrollIntoView({
    top: activeIndex === -1 ? null : activeIndex * rowInterval,
    height: LINE_GAP + rowInterval + extraHeight,
    trigger: useSelector(selectLastScan),
  });

  function getItemLayout(_itemIds, index) {
    return {
      index,
      length: rowInterval + (index === activeIndex ? extraHeight : 0),
      offset:
        LINE_GAP +
        index * rowInterval +
        (index > activeIndex ? extraHeight : 0),
    };
  }

  function renderLine({ item: itemId, index }) {
    const item = itemsById.get(itemId);
    return hasCard && index === activeIndex ? (
      <ActiveCard item={item} onHeightChange={setCardHeight} />
    ) : (
      <LineRow item={item} isActive={index === activeIndex} />
    );
  }

  return (
    <FlatList
      {...scrollProps}
      data={itemIds}
      keyExtractor={itemId => itemId}
      renderItem={renderLine}
      getItemLayout={getItemLayout}
      windowSize={5}
      ListEmptyComponent={emptyState}
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[
        contentStyles.list,
        styles.content,
        isHandheld && styles.narrowContent,
        itemIds.length === 0 && styles.emptyContent,
      ]}
    />
  );
}

/** Returns props for a `RefreshControl` that stays hidden during automatic refreshes. */
function usePullToRefresh() {
  const colors = useColors();
  const { isLoading, refreshStock } = useBinRefresh();
  const [isPulled, setIsPulled] = useState(false);

  useEffect(() => {
    if (isPulled && !isLoading) {
      setIsPulled(false);
    }
  }, [isPulled, isLoading]);

  return {
    refreshing: isPulled,
    tintColor: colors.primary,
    onRefresh() {
      refreshStock();
      setIsPulled(true);
    },
  };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: LINE_GAP, paddingBottom: 0 },
  narrowContent: { paddingHorizontal: spacing.sm },
  // The empty states have their own padding.
  emptyContent: { paddingTop: 0, paddingHorizontal: 0 },
});
