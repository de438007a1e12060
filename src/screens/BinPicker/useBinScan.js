import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectIsLoadingBins,
  selectScannedBinId,
} from '../../store/catalog/selectors';
import { playFeedback, showToast } from '../../store/feedback/slice';
import { selectCurrentWarehouse } from '../../store/warehouses/selectors';

/** Returns a function that selects the bin of a scanned code. It waits until the bins are loaded. */
export function useBinScan(onSelect) {
  const dispatch = useDispatch();
  const [code, setCode] = useState(null);
  const isLoading = useSelector(selectIsLoadingBins);
  const warehouse = useSelector(selectCurrentWarehouse);
  const binId = useSelector(state =>
    code === null ? null : selectScannedBinId(state, code),
  );

  useEffect(() => {
    if (code === null || isLoading) {
      return;
    }
    setCode(null);
    dispatch(playFeedback(binId === null ? 'error' : 'success'));
    if (binId === null) {
      dispatch(
        showToast({
          tone: 'error',
          textKey: 'binPicker.notFound',
          values: { warehouse: warehouse.code },
        }),
      );
    } else {
      onSelect(binId);
    }
  }, [code, isLoading, binId, warehouse, dispatch, onSelect]);

  return setCode;
}
