import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsForeground } from '../../store/device/selectors';
import { markMessagesRead } from '../../store/messages/inboxSlice';
import { selectUnreadIds } from '../../store/messages/selectors';

/** Marks messages as read while the screen is visible. Returns the ids that this visit has marked. */
export function useNewMessageIds() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const unreadIds = useSelector(selectUnreadIds);
  const [newIds, setNewIds] = useState([]);

  useEffect(() => {
    if (isFocused && isForeground && unreadIds.length > 0) {
      setNewIds(ids => [...ids, ...unreadIds]);
      dispatch(markMessagesRead(unreadIds));
    }
  }, [isFocused, isForeground, unreadIds, dispatch]);

  return newIds;
}
