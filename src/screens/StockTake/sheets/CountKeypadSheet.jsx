import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { KeypadSheet } from '../../../components/quantity/KeypadSheet';
import { setCount } from '../../../store/counts/actions';
import { LineDetails } from '../line/LineDetails';
import { useLineView } from '../line/useLineView';

export function CountKeypadSheet({ item, onScan, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const line = useLineView(item);

  return (
    <KeypadSheet
      item={item}
      details={<LineDetails item={item} line={line} hasPackSize />}
      referenceQty={line.systemQty}
      initialQty={line.countedQty}
      isBlankAllowed
      saveLabel={t('stockTake.saveCount')}
      onSave={countedQty => dispatch(setCount({ itemId: item.id, countedQty }))}
      onScan={onScan}
      onClose={onClose}
    />
  );
}
