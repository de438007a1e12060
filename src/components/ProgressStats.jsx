import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { useLayout } from '../hooks/useLayout';
import { StatTiles } from './StatTiles';

const MIN_GOOD_MATCH_PERCENT = 90;

/** The tiles below the header, for a warehouse or for one aisle. */
export function ProgressStats({ totals, style }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isHandheld } = useLayout();
  const { binCount, countedBinCount, countedLineCount, differenceCount } =
    totals;

  function describeMatches() {
    if (countedLineCount === 0) {
      return { value: '–', color: 'textSecondary' };
    }
    // Rounding down keeps 100% for a count without any difference.
    const percent = Math.floor(
      (100 * (countedLineCount - differenceCount)) / countedLineCount,
    );
    return {
      value: t('countProgress.percent', { percent }),
      color: percent >= MIN_GOOD_MATCH_PERCENT ? 'success' : 'warning',
    };
  }

  const stats = [
    {
      label: isHandheld
        ? t('countProgress.binsCountedShort')
        : t('countProgress.binsCounted'),
      value: `${formatNumber(countedBinCount)}/${formatNumber(binCount)}`,
    },
    {
      label: isHandheld
        ? t('countProgress.linesMatchingShort')
        : t('countProgress.linesMatching'),
      ...describeMatches(),
    },
    {
      label: t('countProgress.differences'),
      value: formatNumber(differenceCount),
      color: differenceCount > 0 ? 'error' : 'text',
    },
  ];
  return <StatTiles stats={stats} isBelowHeader style={style} />;
}
