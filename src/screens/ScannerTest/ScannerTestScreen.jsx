import { Screen } from '../../components/Screen';

export function ScannerTestScreen() {
  return <Screen title="ScannerTest" />;
}
