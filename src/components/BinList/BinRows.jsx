import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { contentStyles } from '../contentStyles';
import { getRowPosition } from '../ListRow';
import { BinRow, useBinRowHeight } from './BinRow';

/** A virtualized list of `bins` below `header`. It scrolls to the selected bin. */
export function BinRows({ bins, header, selectedBinId, ...rowProps }) {
  const list = useRef(null);
  const rowHeight = useBinRowHeight();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const selectedIndex = bins.findIndex(({ id }) => id === selectedBinId);

  useEffect(() => {
    if (selectedIndex !== -1 && isLaidOut) {
      list.current.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
        animated: false,
      });
    }
  }, [selectedIndex, isLaidOut]);

  return (
    <FlatList
      ref={list}
      data={bins}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[contentStyles.list, styles.content]}
      onContentSizeChange={() => setIsLaidOut(true)}
      windowSize={7}
      getItemLayout={(_bins, index) => ({
        index,
        length: rowHeight,
        offset: headerHeight + index * rowHeight,
      })}
      ListHeaderComponent={
        <View
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          {header}
        </View>
      }
      renderItem={({ item: bin, index }) => (
        <BinRow
          bin={bin}
          isSelected={index === selectedIndex}
          {...rowProps}
          {...getRowPosition(index, bins.length)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0 } });
