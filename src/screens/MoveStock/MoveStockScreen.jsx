import { Screen } from '../../components/Screen';

export function MoveStockScreen() {
  return <Screen title="MoveStock" />;
}
