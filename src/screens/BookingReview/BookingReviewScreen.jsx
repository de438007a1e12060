import { Screen } from '../../components/Screen';

export function BookingReviewScreen() {
  return <Screen title="BookingReview" />;
}
