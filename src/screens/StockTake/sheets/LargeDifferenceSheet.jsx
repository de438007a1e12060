import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { DifferenceTiles } from '../../../components/DifferenceTiles';
import { ItemHeading } from '../../../components/ItemHeading';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectCurrentBin } from '../../../store/catalog/selectors';
import { bookLine } from '../../../store/counts/actions';

export function LargeDifferenceSheet({ item, line, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatQuantity } = useFormatters();
  const bin = useSelector(selectCurrentBin);
  const { systemQty, countedQty } = line;

  function confirmBooking() {
    dispatch(bookLine(item.id));
    onClose();
  }

  return (
    <ConfirmSheet
      icon="alert-outline"
      tone="warning"
      title={t('stockTake.largeDifference.title')}

      cancelLabel={t('stockTake.countAgain')}
      confirmLabel={t('stockTake.largeDifference.confirm', {
        quantity: formatQuantity(countedQty, item.unit),
      })}
      onConfirm={confirmBooking}
      onClose={onClose}
    >
      <ItemHeading
        item={item}
        details={[item.number, bin?.code].filter(Boolean).join(' · ')}
      />
      <DifferenceTiles systemQty={systemQty} countedQty={countedQty} />
    </ConfirmSheet>
  );
}
