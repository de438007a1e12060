import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectItemsById } from '../../../store/catalog/selectors';
import { chooseMatch } from '../../../store/counts/actions';
import { selectRowItemIds } from '../../../store/counts/binSelectors';
import { RowsSheet } from './RowsSheet';

export function SharedBarcodeSheet({ matches, onScan, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatQuantity } = useFormatters();
  const itemsById = useSelector(selectItemsById);
  const rowItemIds = useSelector(selectRowItemIds);

  function buildRow(match) {
    const { id, number, description, unit } = itemsById.get(match.itemId);
    return {
      title: description,
      subtitle: `${number} · +${formatQuantity(match.quantity, unit)}`,
      trailing: rowItemIds.includes(id) && (
        <Badge
          tone="info"
          icon="archive-outline"
          label={t('stockTake.sharedBarcode.inBin')}
        />
      ),
      hasChevron: true,
      onPress: () => dispatch(chooseMatch(match)),
    };
  }

  return (
    <RowsSheet
      icon="barcode"
      tone="info"
      title={t('stockTake.sharedBarcode.title')}
      text={t('stockTake.sharedBarcode.text')}
      rows={matches.filter(({ itemId }) => itemsById.has(itemId)).map(buildRow)}
      onScan={onScan}
      onClose={onClose}
    />
  );
}
