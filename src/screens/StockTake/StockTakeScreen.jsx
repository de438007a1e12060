import { Screen } from '../../components/Screen';

export function StockTakeScreen() {
  return <Screen title="StockTake" />;
}
