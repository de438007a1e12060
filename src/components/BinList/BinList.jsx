import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useScannableField } from '../../scanner/useScannableField';
import { selectBinsById } from '../../store/catalog/selectors';
import { selectMatchingBins } from '../../store/counts/archivedBinSelectors';
import { spacing } from '../../theme';
import { contentStyles } from '../contentStyles';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { BinRows } from './BinRows';
import { GroupedBinRows } from './GroupedBinRows';
import { NoBins } from './NoBins';

/**
 * The searchable bins of the open warehouse. `onSelect` receives a bin id.
 * Without `selectedBinId`, flagged bins and those with unbooked counts come first.
 * `children` replace the list while nothing is searched for.
 */
export function BinList({ selectedBinId = null, onSelect, children }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchText = useDeferredValue(query).trim();
  const hasBins = useSelector(state => selectBinsById(state).size > 0);
  const bins = useSelector(state => selectMatchingBins(state, searchText));
  const fieldProps = useScannableField({
    value: query,
    onChangeText: setQuery,
  });

  function renderBins() {
    if (bins.length === 0) {
      return (
        <EmptyState
          icon="magnify"
          title={t('binPicker.noMatch', { query: searchText })}
          text={t('binPicker.noMatchText')}
        />
      );
    }
    if (searchText !== '') {
      // A new key starts each query's results at the top.
      return <BinRows key={searchText} bins={bins} onSelect={onSelect} />;
    }
    if (children) {
      return children;
    }
    return selectedBinId === null ? (
      <GroupedBinRows bins={bins} onSelect={onSelect} />
    ) : (
      <BinRows bins={bins} selectedBinId={selectedBinId} onSelect={onSelect} />
    );
  }

  if (!hasBins) {
    return <NoBins />;
  }
  return (
    <View style={styles.container}>
      <View style={[contentStyles.list, styles.search]}>
        <SearchField placeholder={t('binPicker.search')} {...fieldProps} />
      </View>
      {renderBins()}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  search: { paddingBottom: spacing.sm },
});
