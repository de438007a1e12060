import { useTranslation } from 'react-i18next';

import { StatTiles } from '../../components/StatTiles';
import { countOutcomes } from '../../domain/bookingTotals';
import { useFormatters } from '../../hooks/useFormatters';

export function ReviewStats({ lines }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { matchCount, shortCount, overCount } = countOutcomes(lines);
  const buildStat = (label, count, color) => ({
    label,
    value: formatNumber(count),
    color,
  });

  return (
    <StatTiles
      isBelowHeader
      stats={[
        buildStat(t('bookingReview.stats.lines'), lines.length, 'text'),
        buildStat(t('bookingReview.stats.match'), matchCount, 'success'),
        buildStat(t('bookingReview.stats.short'), shortCount, 'error'),
        buildStat(t('bookingReview.stats.over'), overCount, 'info'),
      ]}
    />
  );
}
