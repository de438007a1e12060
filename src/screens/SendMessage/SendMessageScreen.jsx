import { Screen } from '../../components/Screen';

export function SendMessageScreen() {
  return <Screen title="SendMessage" />;
}
