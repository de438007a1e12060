import { Screen } from '../../components/Screen';

export function BinPickerScreen() {
  return <Screen title="BinPicker" />;
}
