import { useTranslation } from 'react-i18next';

import { calculateDifference } from '../../../domain/quantity';
import { useFormatters } from '../../../hooks/useFormatters';
import { getBadgeState, STATE_APPEARANCES } from './LineBadge';

/** Returns a line's name for screen readers. */
export function useLineLabel(item, line) {
  const { t } = useTranslation();
  const { formatDifference, formatNumber, formatQuantity } = useFormatters();
  const { systemQty, countedQty } = line;
  const values = {
    description: item.description,
    number: item.number,
    state: t(STATE_APPEARANCES[getBadgeState(item, line)].labelKey),
    systemQty: formatNumber(systemQty),
  };

  return countedQty === null
    ? t('stockTake.uncountedLineLabel', values)
    : t('stockTake.countedLineLabel', {
        ...values,
        quantity: formatQuantity(countedQty, item.unit),
        difference: formatDifference(
          calculateDifference(systemQty, countedQty),
        ),
      });
}
