import { SectionList, StyleSheet, View } from 'react-native';

import { ProgressStats } from '../../components/ProgressStats';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../theme';
import { CountPeriod } from './CountPeriod';
import { useAisleSection, useDifferenceSection } from './useSections';

/** The totals, the aisles and the differences. A tablet has the last two side by side. */
export function ProgressLists({ progress, onStartCount }) {
  const { isTablet } = useLayout();
  const aisles = useAisleSection({
    header: (
      <CountPeriod startedAt={progress.startedAt} onStartCount={onStartCount} />
    ),
    isCollapsible: !isTablet,
  });
  const differences = useDifferenceSection();
  const stats = <ProgressStats totals={progress} style={styles.widthLimit} />;
  const columns = isTablet
    ? [[aisles], [differences]]
    : [[aisles, differences]];

  return (
    <>
      {isTablet && stats}
      <View style={[styles.columns, styles.widthLimit]}>
        {columns.map(sections => (
          <SectionList
            key={sections[0].key}
            sections={sections}
            stickySectionHeadersEnabled={false}
            keyboardShouldPersistTaps="always"
            ListHeaderComponent={
              isTablet ? null : <View style={styles.fullWidth}>{stats}</View>
            }
            renderSectionHeader={({ section }) => section.header}
            renderSectionFooter={({ section }) => section.footer}
            style={styles.column}
            contentContainerStyle={styles.content}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
  },
  widthLimit: { maxWidth: 2 * sizes.formWidth },
  fullWidth: { marginHorizontal: -spacing.md },
  column: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
