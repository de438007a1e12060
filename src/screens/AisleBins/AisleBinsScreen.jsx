import { Screen } from '../../components/Screen';

export function AisleBinsScreen() {
  return <Screen title="AisleBins" />;
}
