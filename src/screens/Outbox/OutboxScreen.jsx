import { Screen } from '../../components/Screen';

export function OutboxScreen() {
  return <Screen title="Outbox" />;
}
