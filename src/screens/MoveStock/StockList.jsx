import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { contentStyles } from '../../components/contentStyles';
import { EmptyState } from '../../components/EmptyState';
import { getRowPosition, ListRow } from '../../components/ListRow';
import { QuantityTile } from '../../components/quantity/QuantityTile';
import { SearchField } from '../../components/SearchField';
import { SectionTitle } from '../../components/SectionTitle';
import { createWordMatcher } from '../../domain/searchText';
import { useScannableField } from '../../scanner/useScannableField';
import { spacing } from '../../theme';
import { NoStock } from './NoStock';
import { selectAvailableStock } from './selectors';

function filterRows(rows, query) {
  const hasAllWords = createWordMatcher(query);
  return rows.filter(
    ({ item, searchText }) =>
      hasAllWords(searchText) ||
      item.barcodes.some(({ code }) => code === query),
  );
}

/** The searchable items of a bin, below `binRow`. `onSelect` receives an item. */
export function StockList({ binId, binRow, onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const fieldProps = useScannableField({ value: text, onChangeText: setText });
  const allRows = useSelector(state => selectAvailableStock(state, binId));
  const rows = filterRows(allRows, query);
  const hasStock = allRows.length > 0;

  function renderRow({ item: { item, quantity }, index }) {
    return (
      <ListRow
        title={item.description}
        subtitle={item.number}
        trailing={<QuantityTile quantity={quantity} unit={item.unit} />}
        onPress={() => onSelect(item)}
        {...getRowPosition(index, rows.length)}
      >
        {item.isTracked && (
          <View style={styles.badge}>
            <Badge
              tone="neutral"
              icon="lock-outline"
              label={t('moveStock.tracked')}
            />
          </View>
        )}
      </ListRow>
    );
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={({ item }) => item.id}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[contentStyles.list, styles.list]}
      windowSize={5}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          <SectionTitle>{t('moveStock.from')}</SectionTitle>
          {binRow}
          {hasStock && (
            <>
              <SectionTitle>{t('moveStock.items')}</SectionTitle>
              <SearchField
                placeholder={t('moveStock.search')}
                {...fieldProps}
              />
            </>
          )}
        </View>
      }
      ListEmptyComponent={
        hasStock ? (
          <EmptyState
            icon="magnify"
            title={t('moveStock.noMatch', { query })}
            text={t('moveStock.noMatchText')}
          />
        ) : (
          <View style={styles.noStock}>
            <NoStock binId={binId} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  header: { paddingBottom: spacing.sm },
  // NoStock has its own padding.
  noStock: { marginHorizontal: -spacing.md },
  badge: { flexDirection: 'row', paddingTop: spacing.xs },
});
