import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Tabs } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { selectBinSummary } from '../../store/counts/binSelectors';
import { spacing } from '../../theme';

/** The tabs and the progress bar. A handheld has no tabs: its bar toggles the uncounted filter. */
export function LineFilters({ filter, onSelect }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { isHandheld } = useLayout();
  const { lineCount, countedCount, differenceCount } = useSelector(
    selectBinSummary,
    shallowEqual,
  );
  const progress = (
    <Progress countedCount={countedCount} lineCount={lineCount} />
  );

  if (isHandheld) {
    const isFiltered = filter !== 'all';
    return (
      <Touchable
        role="switch"
        aria-checked={isFiltered}
        aria-label={t('stockTake.onlyUncounted', { countedCount, lineCount })}
        onPress={() => onSelect(isFiltered ? 'all' : 'uncounted')}
        style={[styles.progress, styles.toggle]}
      >
        {progress}
        <Icon name={isFiltered ? 'filter' : 'filter-outline'} size={20} />
      </Touchable>
    );
  }
  const tabs = [
    { key: 'all', label: t('stockTake.tabs.all'), count: lineCount },
    {
      key: 'uncounted',
      label: t('stockTake.tabs.uncounted'),
      count: lineCount - countedCount,
    },
    {
      key: 'differences',
      label: t('stockTake.tabs.differences'),
      count: differenceCount,
    },
  ];
  return (
    <>
      <Tabs
        tabs={tabs}
        selectedKey={filter}
        onSelect={onSelect}
        trailing={
          <IconButton
            icon="magnify"
            label={t('stockTake.findItem')}
            onPress={() => openScreen('ItemSearch')}
          />
        }
      />
      <View style={[styles.progress, styles.belowTabs]}>{progress}</View>
    </>
  );
}

function Progress({ countedCount, lineCount }) {
  const { t } = useTranslation();

  return (
    <>
      <ProgressBar
        label={t('stockTake.progressLabel')}
        progress={countedCount / lineCount}
        style={styles.bar}
      />
      <Text variant="secondary" color="textSecondary">
        <Trans
          i18nKey="stockTake.progress"
          values={{ countedCount, lineCount }}
          components={{ bold: <Text variant="label" /> }}
        />
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  belowTabs: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  toggle: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  bar: { flex: 1 },
});
