import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { openBin } from '../store/preferences/slice';

/** Returns a function that opens a bin and leaves Stock-take as the only screen in the stack. */
export function useOpenBin() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useCallback(
    (binId, { isRecount = false } = {}) => {
      // Reusing the route keeps the screen mounted, and with it an open camera.
      const mountedRoute = navigation
        .getState()
        .routes.find(({ name }) => name === 'StockTake');
      dispatch(openBin({ binId, isRecount }));
      navigation.reset({
        index: 0,
        routes: [mountedRoute ?? { name: 'StockTake' }],
      });
    },
    [dispatch, navigation],
  );
}
