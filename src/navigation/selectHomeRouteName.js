import {
  selectCurrentBinId,
  selectCurrentWarehouseId,
} from '../store/warehouses/selectors';

/** Returns the step of the counting flow at which the user continues. */
export function selectHomeRouteName(state) {
  if (selectCurrentWarehouseId(state) === null) {
    return 'WarehousePicker';
  }
  return selectCurrentBinId(state) === null ? 'BinPicker' : 'StockTake';
}
