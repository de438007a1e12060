import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { getRowPosition } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { BinRow } from './BinRow';

/** The section above the other bins, with the titles of both. */
export function UnbookedBins({ bins, onSelect }) {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <SectionTitle>{t('binPicker.unbookedCounts')}</SectionTitle>
      {bins.map((bin, index) => (
        <BinRow
          key={bin.id}
          bin={bin}
          onSelect={onSelect}
          {...getRowPosition(index, bins.length)}
        />
      ))}
      <SectionTitle>{t('binPicker.bins')}</SectionTitle>
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: -spacing.sm } });
