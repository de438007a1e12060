import { useRef, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { selectScannedBinId } from '../../store/catalog/selectors';
import { playFeedback, reportError } from '../../store/feedback/slice';
import {
  selectCurrentBinId,
  selectCurrentWarehouse,
} from '../../store/warehouses/selectors';
import { planBinChange, planItemChange, planScan } from './transferForm';

function createForm({
  sourceBinId,
  itemId = null,
  targetBinId = null,
  quantity = 0,
}) {
  // Only "Move here from…" passes a target, for goods that were found there.
  const isCountedInTarget = targetBinId !== null;
  return {
    itemId,
    quantity,
    binId: sourceBinId,
    targetBinId,
    isCountedInTarget,
  };
}

/** Returns the `TransferForm` as `values`, and its setters. Those that can refuse return whether they accepted. */
export function useTransferForm(routeParams) {
  const store = useStore();
  const currentBinId = useSelector(selectCurrentBinId);
  const [values, setValues] = useState(() =>
    createForm({
      ...routeParams,
      sourceBinId: routeParams?.sourceBinId ?? currentBinId,
    }),
  );
  // Several scans can arrive before the next render.
  const latestValues = useRef(values);

  function updateValues(changes) {
    latestValues.current = { ...latestValues.current, ...changes };
    setValues(latestValues.current);
  }

  function applyUpdate({ changes, errorKey, errorValues }) {
    if (errorKey) {
      store.dispatch(reportError(errorKey, errorValues));
    } else {
      updateValues(changes);
    }
    return !errorKey;
  }

  function applyScanUpdate(update) {
    const isAccepted = applyUpdate(update);
    if (isAccepted) {
      store.dispatch(playFeedback('success'));
    }
    return isAccepted;
  }

  function scanBin(field, code) {
    const state = store.getState();
    const binId = selectScannedBinId(state, code);
    const errorValues = { warehouse: selectCurrentWarehouse(state).code };
    return applyScanUpdate(
      binId === null
        ? { errorKey: 'binPicker.notFound', errorValues }
        : planBinChange(latestValues.current, field, binId),
    );
  }

  return {
    values,
    updateValues,
    scanBin,
    scanCode: code =>
      applyScanUpdate(planScan(store.getState(), latestValues.current, code)),
    setBin: (field, binId) =>
      applyUpdate(planBinChange(latestValues.current, field, binId)),
    setItem: item => applyUpdate(planItemChange(item, 0)),
    clearItem: () => updateValues(createForm({ sourceBinId: values.binId })),
  };
}
