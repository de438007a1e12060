import { Screen } from '../../components/Screen';

export function ItemSearchScreen() {
  return <Screen title="ItemSearch" />;
}
