import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters';
import { selectItemsById } from '../../store/catalog/selectors';
import { selectLastScan } from '../../store/counts/selectors';

/** Tells a screen reader each scan's result. As a hook, it would re-render its screen on each scan. */
export function ScanAnnouncer() {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const itemsById = useSelector(selectItemsById);
  const lastScan = useSelector(selectLastScan);

  const announceScan = useEffectEvent(({ itemId, countedQty }) => {
    const item = itemsById.get(itemId);
    if (item) {
      AccessibilityInfo.announceForAccessibility(
        t('stockTake.scanAnnouncement', {
          description: item.description,
          quantity: formatQuantity(countedQty, item.unit),
        }),
      );
    }
  });

  useEffect(() => {
    if (lastScan) {
      announceScan(lastScan);
    }
  }, [lastScan]);

  return null;
}
