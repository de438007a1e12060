import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { contentStyles } from '../../components/contentStyles';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { getRowPosition } from '../../components/ListRow';
import { SkeletonRows } from '../../components/SkeletonRows';
import {
  selectIsCatalogComplete,
  selectNeedsServerSearch,
} from '../../store/catalog/selectors';
import {
  selectSearchResults,
  selectServerSearch,
} from '../../store/itemSearch/selectors';
import { searchServer } from '../../store/itemSearch/slice';
import { ResultRow } from './ResultRow';
import { ResultsHeader } from './ResultsHeader';

// Memoized, so that the field can show a keystroke before the list has caught up.
export const SearchResults = memo(function SearchResults({ query, onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { results, hasMore } = useSelector(state =>
    selectSearchResults(state, query),
  );
  const { isLoading, error } = useSelector(selectServerSearch);
  const needsServerSearch = useSelector(selectNeedsServerSearch);
  const isCatalogComplete = useSelector(selectIsCatalogComplete);
  const isPartial = needsServerSearch ? error !== null : !isCatalogComplete;

  useEffect(() => {
    if (needsServerSearch) {
      dispatch(searchServer(query));
    }
  }, [dispatch, needsServerSearch, query]);

  if (results.length > 0) {
    return (
      <FlatList
        data={results}
        keyExtractor={({ item }) => item.id}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[contentStyles.list, styles.list]}
        ListHeaderComponent={
          <ResultsHeader
            count={results.length}
            hasMore={hasMore}
            isPartial={isPartial}
          />
        }
        renderItem={({ item: result, index }) => (
          <ResultRow
            {...result}
            {...getRowPosition(index, results.length)}
            onPress={() => onSelect(result.item.id)}
          />
        )}
      />
    );
  }
  if (needsServerSearch && isLoading) {
    return <SkeletonRows />;
  }
  if (needsServerSearch && error) {
    return (
      <ErrorState error={error} onRetry={() => dispatch(searchServer(query))} />
    );
  }
  return (
    <EmptyState
      icon="magnify-close"
      title={t('itemSearch.noMatchTitle')}
      text={isPartial ? t('itemSearch.partial') : t('itemSearch.noMatchText')}
    />
  );
});

const styles = StyleSheet.create({ list: { paddingTop: 0 } });
