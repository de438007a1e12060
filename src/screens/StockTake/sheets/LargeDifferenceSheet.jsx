import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { getDifferenceColor } from '../../../components/Difference';
import { StatTiles } from '../../../components/StatTiles';
import { calculateDifference } from '../../../domain/quantity';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectCurrentBin } from '../../../store/catalog/selectors';
import { bookLine } from '../../../store/counts/actions';

export function LargeDifferenceSheet({ item, line, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDifference, formatNumber, formatQuantity } = useFormatters();
  const bin = useSelector(selectCurrentBin);
  const { systemQty, countedQty } = line;
  const difference = calculateDifference(systemQty, countedQty);

  function confirmBooking() {
    dispatch(bookLine(item.id));
    onClose();
  }

  return (
    <ConfirmSheet
      icon="alert-outline"
      tone="warning"
      title={t('stockTake.largeDifference.title')}
      text={[item.description, item.number, bin?.code]
        .filter(Boolean)
        .join(' · ')}
      cancelLabel={t('stockTake.countAgain')}
      confirmLabel={t('stockTake.largeDifference.confirm', {
        quantity: formatQuantity(countedQty, item.unit),
      })}
      onConfirm={confirmBooking}
      onClose={onClose}
    >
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
    </ConfirmSheet>
  );
}
