import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/Badge';
import { contentStyles } from '../../components/contentStyles';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { getRowPosition, ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { sortNaturally } from '../../domain/naturalOrder';
import {
  createWordMatcher,
  normalizeSearchText,
} from '../../domain/searchText';
import { useLayout } from '../../hooks/useLayout';
import { selectCurrentWarehouseId } from '../../store/warehouses/selectors';
import { spacing } from '../../theme';

function searchWarehouses(warehouses, query) {
  const hasAllWords = createWordMatcher(query);
  const matches = warehouses.filter(({ code, name }) =>
    hasAllWords(normalizeSearchText(`${code} ${name}`)),
  );
  return sortNaturally(matches, ({ code }) => code);
}

export function WarehouseList({ warehouses, onSelect }) {
  const { t } = useTranslation();
  const { isHandheld } = useLayout();
  const [query, setQuery] = useState('');
  const lastUsedId = useSelector(selectCurrentWarehouseId);
  const matches = searchWarehouses(warehouses, query);

  function renderWarehouse({ item: { id, code, name }, index }) {
    const isLastUsed = id === lastUsedId;
    const hasBadge = isLastUsed && !isHandheld;
    return (
      <ListRow
        title={name}
        subtitle={
          isLastUsed && isHandheld
            ? `${code} · ${t('warehousePicker.lastUsed')}`
            : code
        }
        leading={
          <IconTile icon="warehouse" tone={isLastUsed ? 'info' : 'neutral'} />
        }
        trailing={
          hasBadge && (
            <View style={styles.badge}>
              <Badge
                tone="info"
                icon="history"
                label={t('warehousePicker.lastUsed')}
              />
            </View>
          )
        }
        hasChevron={!hasBadge}
        onPress={() => onSelect(id)}
        {...getRowPosition(index, matches.length)}
      />
    );
  }

  return (
    <>
      <View style={[contentStyles.list, styles.search]}>
        <SearchField
          placeholder={t('warehousePicker.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {matches.length === 0 ? (
        <EmptyState
          icon="magnify"
          title={t('warehousePicker.noMatch', { query: query.trim() })}
          text={t('warehousePicker.noMatchText')}
        />
      ) : (
        <FlatList
          data={matches}
          renderItem={renderWarehouse}
          keyboardShouldPersistTaps="always"
          contentContainerStyle={[contentStyles.list, styles.rows]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
  rows: { paddingTop: 0 },
  badge: { maxWidth: '40%' },
});
