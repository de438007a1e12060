import { Screen } from '../../components/Screen';

export function PreviousBookingsScreen() {
  return <Screen title="PreviousBookings" />;
}
