import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { contentStyles } from '../../components/contentStyles';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { useScannableField } from '../../scanner/useScannableField';
import { SearchResults } from './SearchResults';

export function SearchForm({ initialText, onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const query = useDeferredValue(text.trim(), '');
  const fieldProps = useScannableField({ value: text, onChangeText: setText });

  return (
    <>
      <View style={[contentStyles.list, styles.field]}>
        <SearchField
          placeholder={t('itemSearch.placeholder')}
          autoFocus
          selectTextOnFocus
          {...fieldProps}
        />
      </View>
      {query === '' ? (
        <EmptyState
          icon="magnify"
          title={t('itemSearch.startTitle')}
          text={t('itemSearch.startText')}
        />
      ) : (
        <SearchResults query={query} onSelect={onSelect} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { paddingBottom: 0 } });
