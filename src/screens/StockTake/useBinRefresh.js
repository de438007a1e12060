import { useDispatch, useSelector } from 'react-redux';

import { selectBinRefresh } from '../../store/catalog/selectors';
import { refreshBinStock } from '../../store/catalog/slice';
import { selectCurrentBinId } from '../../store/warehouses/selectors';

/** Returns `{isLoading, error, refreshStock}` for the stock of the current bin. */
export function useBinRefresh() {
  const dispatch = useDispatch();
  const binId = useSelector(selectCurrentBinId);

  return {
    ...useSelector(selectBinRefresh),
    refreshStock: () => dispatch(refreshBinStock(binId)),
  };
}
