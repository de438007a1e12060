import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectRecountsByBinId } from '../../store/binStatus/selectors';
import { selectUnbookedCountsByBinId } from '../../store/counts/selectors';
import { spacing } from '../../theme';
import { getRowPosition } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { BinRow } from './BinRow';
import { BinRows } from './BinRows';

// The sections are not virtualized. Further flagged bins stay among the others.
const MAX_RECOUNT_SECTION_ROWS = 10;

function groupBins(bins, recountsByBinId, unbookedCounts) {
  const groups = { recount: [], unbooked: [], other: [] };
  for (const bin of bins) {
    if (
      recountsByBinId.has(bin.id) &&
      groups.recount.length < MAX_RECOUNT_SECTION_ROWS
    ) {
      groups.recount.push(bin);
    } else if (unbookedCounts.has(bin.id)) {
      groups.unbooked.push(bin);
    } else {
      groups.other.push(bin);
    }
  }
  return groups;
}

/** Lists the flagged bins first, then those with unbooked counts, then the others. */
export function GroupedBinRows({ bins, onSelect }) {
  const { t } = useTranslation();
  const recountsByBinId = useSelector(selectRecountsByBinId);
  const unbookedCounts = useSelector(selectUnbookedCountsByBinId);
  const groups = useMemo(
    () => groupBins(bins, recountsByBinId, unbookedCounts),
    [bins, recountsByBinId, unbookedCounts],
  );

  const header = groups.other.length < bins.length && (
    <View style={styles.sections}>
      <BinSection
        title={t('binPicker.recountRequested')}
        bins={groups.recount}
        onSelect={onSelect}
      />
      <BinSection
        title={t('binPicker.unbookedCounts')}
        bins={groups.unbooked}
        onSelect={onSelect}
      />
      {groups.other.length > 0 && (
        <SectionTitle>{t('binPicker.bins')}</SectionTitle>
      )}
    </View>
  );
  return <BinRows bins={groups.other} header={header} onSelect={onSelect} />;
}

function BinSection({ title, bins, onSelect }) {
  return (
    <>
      {bins.length > 0 && <SectionTitle>{title}</SectionTitle>}
      {bins.map((bin, index) => (
        <BinRow
          key={bin.id}
          bin={bin}
          onSelect={onSelect}
          {...getRowPosition(index, bins.length)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ sections: { marginTop: -spacing.sm } });
