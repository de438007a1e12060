import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectStockRequest } from '../../store/catalog/selectors';
import { refreshBinStock } from '../../store/catalog/slice';
import { selectCurrentWarehouseId } from '../../store/warehouses/selectors';
import { selectQtyAfterBooking } from './selectors';

/** Reads the stock of the booking's bin and item again. `currentQty` is null if it is unknown. */
export function useCurrentStock(booking) {
  const dispatch = useDispatch();
  const { warehouseId, binId } = booking;
  const isInCatalog = useSelector(selectCurrentWarehouseId) === warehouseId;
  const isLoading = useSelector(
    state => selectStockRequest(state, binId)?.isLoading ?? false,
  );
  const currentQty = useSelector(state =>
    selectQtyAfterBooking(state, booking),
  );

  useEffect(() => {
    if (isInCatalog) {
      dispatch(refreshBinStock(binId));
    }
  }, [binId, dispatch, isInCatalog]);

  return { currentQty, isLoading };
}
