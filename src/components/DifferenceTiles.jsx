import { useTranslation } from 'react-i18next';

import { calculateDifference } from '../domain/quantity';
import { useFormatters } from '../hooks/useFormatters';
import { getDifferenceColor } from './Difference';
import { StatTiles } from './StatTiles';

/** The system quantity, the count and their difference. */
export function DifferenceTiles({ systemQty, countedQty }) {
  const { t } = useTranslation();
  const { formatDifference, formatNumber } = useFormatters();
  const difference = calculateDifference(systemQty, countedQty);

  return (
    <StatTiles
      stats={[
        {
          label: t('stockTake.largeDifference.system'),
          value: formatNumber(systemQty),
        },
        {
          label: t('stockTake.largeDifference.counted'),
          value: formatNumber(countedQty),
        },
        {
          label: t('stockTake.largeDifference.difference'),
          value: formatDifference(difference),
          color: getDifferenceColor(difference),
        },
      ]}
    />
  );
}
