import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { setIsCounting } from '../../store/binStatus/slice';

const COUNTING_ROUTES = [
  'StockTake',
  'ItemSearch',
  'BookingReview',
  'MoveStock',
];

/** Shows colleagues that the user counts the current bin, until another task's screen opens. */
export function usePresence() {
  const dispatch = useDispatch();
  const isCounting = useNavigationState(({ routes, index }) =>
    COUNTING_ROUTES.includes(routes[index].name),
  );

  useEffect(() => {
    if (isCounting) {
      dispatch(setIsCounting(true));
      return () => dispatch(setIsCounting(false));
    }
  }, [isCounting, dispatch]);
}
