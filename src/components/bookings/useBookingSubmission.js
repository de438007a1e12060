import { useEffect, useEffectEvent, useRef, useState } from 'react';
import uuid from 'react-native-uuid';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsRequestSaved } from '../../store/outbox/selectors';

/**
 * Submits a form once, with an action that ends in `setSaveResult`. It calls `onSaved` when the
 * booking is stored. If storing fails, the form can be submitted again.
 */
export function useBookingSubmission(createAction, onSaved) {
  const dispatch = useDispatch();
  const [requestId, setRequestId] = useState(null);
  const isSaved = useSelector(state => selectIsRequestSaved(state, requestId));
  // A second tap can arrive before the next render, or while the screen slides out.
  const isSubmitted = useRef(false);
  const handleSaved = useEffectEvent(onSaved);

  useEffect(() => {
    if (isSaved) {
      handleSaved();
    } else if (isSaved === false) {
      isSubmitted.current = false;
      setRequestId(null);
    }
  }, [isSaved]);

  function submitBooking(payload) {
    if (!isSubmitted.current) {
      const newRequestId = uuid.v4();
      isSubmitted.current = true;
      setRequestId(newRequestId);
      dispatch(createAction({ ...payload, requestId: newRequestId }));
    }
  }

  return { submitBooking, isSaving: requestId !== null };
}
