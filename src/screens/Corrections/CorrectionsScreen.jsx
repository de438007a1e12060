import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { contentStyles } from '../../components/contentStyles';
import { EmptyState } from '../../components/EmptyState';
import { getRowPosition } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { selectCountHistoryEntry } from '../../store/outbox/correctionSelectors';
import { BinFilter } from './BinFilter';
import { CorrectionEditor } from './CorrectionEditor';
import { CountRow } from './CountRow';
import { selectCountedBins, selectDaySections } from './selectors';

/** The route parameter `countId` opens that count's sheet, and closing it leaves the screen. */
export function CorrectionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const routeCountId = route.params?.countId;
  const [selectedCountId, setSelectedCountId] = useState(null);
  const [selectedBinId, setSelectedBinId] = useState(null);
  const bins = useSelector(selectCountedBins);
  const binId = bins.some(({ id }) => id === selectedBinId)
    ? selectedBinId
    : null;
  const sections = useSelector(state => selectDaySections(state, binId));
  const editedEntry = useSelector(state =>
    selectCountHistoryEntry(state, selectedCountId ?? routeCountId),
  );

  function closeEditor() {
    if (selectedCountId === null) {
      navigation.goBack();
    } else {
      setSelectedCountId(null);
    }
  }

  if (bins.length === 0) {
    return (
      <Screen title={t('corrections.title')}>
        <EmptyState
          icon="pencil-outline"
          title={t('corrections.empty')}
          text={t('corrections.emptyText')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('corrections.title')}
      sheet={
        editedEntry && (
          <CorrectionEditor
            booking={editedEntry.latest}
            onClose={closeEditor}
          />
        )
      }
    >
      <BinFilter
        bins={bins}
        selectedBinId={binId}
        onSelect={setSelectedBinId}
      />
      <SectionList
        key={binId}
        sections={sections}
        keyExtractor={({ count }) => count.countId}
        keyboardShouldPersistTaps="always"
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[contentStyles.list, styles.list]}
        windowSize={5}
        renderSectionHeader={({ section }) => (
          <SectionTitle>
            {formatDay(section.data[0].count.createdAt)}
          </SectionTitle>
        )}
        renderItem={({ item: entry, index, section }) => (
          <CountRow
            entry={entry}
            onSelect={setSelectedCountId}
            {...getRowPosition(index, section.data.length)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: 0 } });
