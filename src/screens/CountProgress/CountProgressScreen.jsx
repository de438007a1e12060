import { Screen } from '../../components/Screen';

export function CountProgressScreen() {
  return <Screen title="CountProgress" />;
}
