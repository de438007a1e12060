import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { contentStyles } from '../../components/contentStyles';
import { getRowPosition } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { sumByUnit } from '../../domain/bookingTotals';
import { spacing } from '../../theme';
import { CountedRow, HeaderRow, TotalRows } from './ReviewRows';
import { SkippedRow } from './SkippedRow';
import { useIsTableStacked } from './TableRow';

/** The table of counted lines with its totals, then the skipped lines. */
export function ReviewList({ header, countedLines, skippedLines }) {
  const { t } = useTranslation();
  const totals = sumByUnit(countedLines);
  const isStacked = useIsTableStacked([...totals, ...countedLines]);

  const sections = [
    {
      key: 'counted',
      data: countedLines,
      header: <HeaderRow isStacked={isStacked} />,
      footer: <TotalRows totals={totals} isStacked={isStacked} />,
      renderItem: ({ item: line }) => (
        <CountedRow line={line} isStacked={isStacked} />
      ),
    },
    {
      key: 'skipped',
      data: skippedLines,
      header: (
        <SectionTitle>
          {t('bookingReview.skipped', { count: skippedLines.length })}
        </SectionTitle>
      ),
      renderItem: ({ item: line, index }) => (
        <SkippedRow
          line={line}
          {...getRowPosition(index, skippedLines.length)}
        />
      ),
    },
  ];

  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={line => line.itemId}
      renderSectionHeader={({ section }) => section.header}
      renderSectionFooter={({ section }) => section.footer}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      initialNumToRender={20}
      windowSize={7}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={[contentStyles.list, styles.content]}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
