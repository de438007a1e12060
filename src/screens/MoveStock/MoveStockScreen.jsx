import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useScanner } from '../../scanner/useScanner';
import { selectItemsById } from '../../store/catalog/selectors';
import { refreshBinStock } from '../../store/catalog/slice';
import { ItemStep } from './ItemStep';
import { TransferStep } from './TransferStep';
import { useTransferForm } from './useTransferForm';

/** The optional route parameters are `{itemId, sourceBinId?, targetBinId?, quantity?}`. */
export function MoveStockScreen({ navigation, route }) {
  const form = useTransferForm(route.params);
  const { itemId, binId, targetBinId } = form.values;
  const item = useSelector(state => selectItemsById(state).get(itemId));
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const stepProps = {
    form,
    isCameraOpen,
    onToggleCamera: () => setIsCameraOpen(!isCameraOpen),
  };
  useScanner({ onScan: form.scanCode });
  useStockRefresh(binId);
  useStockRefresh(targetBinId);

  return item === undefined ? (
    <ItemStep {...stepProps} />
  ) : (
    <TransferStep
      item={item}
      onClose={
        route.params?.itemId ? () => navigation.goBack() : form.clearItem
      }
      {...stepProps}
    />
  );
}

function useStockRefresh(binId) {
  const dispatch = useDispatch();

  useEffect(() => {
    if (binId !== null) {
      dispatch(refreshBinStock(binId));
    }
  }, [binId, dispatch]);
}
