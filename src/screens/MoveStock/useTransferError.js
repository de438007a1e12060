import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useBinCode } from './useBinCode';

/** Returns the text that says why `item` cannot leave the `TransferSide` `source`, or null. */
export function useTransferError(item, source) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const bin = useBinCode(source.binId);

  if (item.isTracked) {
    return t('moveStock.errors.trackedItem');
  }
  if (source.currentQty <= 0) {
    return t('moveStock.errors.noStock', { bin });
  }
  if (source.newQty < 0) {
    const quantity = formatQuantity(source.currentQty, item.unit);
    return t('moveStock.errors.insufficientStock', { bin, quantity });
  }
  return null;
}
