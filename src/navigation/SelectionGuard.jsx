import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectHomeRouteName } from './selectHomeRouteName';

/**
 * Renders a screen only while `selectId` finds its warehouse or bin. Otherwise it returns to the
 * picker, for example after the ERP has withdrawn the user's access.
 */
export function SelectionGuard({ selectId, children }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasSelection = useSelector(selectId) !== null;
  const homeRouteName = useSelector(selectHomeRouteName);

  useEffect(() => {
    if (isFocused && !hasSelection) {
      navigation.reset({ index: 0, routes: [{ name: homeRouteName }] });
    }
  }, [isFocused, hasSelection, homeRouteName, navigation]);

  return hasSelection ? children : null;
}
