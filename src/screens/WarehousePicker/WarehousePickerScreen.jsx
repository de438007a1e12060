import { Screen } from '../../components/Screen';

export function WarehousePickerScreen() {
  return <Screen title="WarehousePicker" />;
}
