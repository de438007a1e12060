import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useBookingSubmission } from '../../components/bookings/useBookingSubmission';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { KeypadSheet } from '../../components/quantity/KeypadSheet';
import { showToast } from '../../store/feedback/slice';
import { correctCount } from '../../store/outbox/actions';
import { CorrectionSheet } from './CorrectionSheet';
import { CountDetails } from './CountDetails';
import { useCurrentStock } from './useCurrentStock';

/**
 * Holds the input of a correction while its form, its keypad or its discard prompt is shown.
 * `booking` is the count, or its latest correction.
 */
export function CorrectionEditor({ booking, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const stock = useCurrentStock(booking);
  const [sheetType, setSheetType] = useState('form');
  const [form, setForm] = useState({
    quantity: booking.quantity,
    reason: null,
    note: '',
  });
  const { submitBooking, isSaving } = useBookingSubmission(correctCount, () => {
    dispatch(
      showToast({
        tone: 'success',
        textKey: 'corrections.saved',
        detail: booking.item.description,
      }),
    );
    onClose();
  });
  const updateForm = changes => setForm(values => ({ ...values, ...changes }));
  const showForm = () => setSheetType('form');

  function requestClose() {
    if (form.note.trim() === '') {
      onClose();
    } else {
      setSheetType('discard');
    }
  }

  if (sheetType === 'keypad') {
    return (
      <KeypadSheet
        item={booking.item}
        details={<CountDetails booking={booking} />}
        referenceQty={booking.quantity}
        initialQty={form.quantity}
        saveLabel={t('corrections.saveQuantity')}
        onSave={quantity => updateForm({ quantity })}
        onClose={showForm}
      />
    );
  }
  if (sheetType === 'discard') {
    return (
      <ConfirmSheet
        icon="note-remove-outline"
        tone="warning"
        title={t('corrections.discardTitle')}
        text={t('corrections.discardText')}
        cancelLabel={t('corrections.keepEditing')}
        confirmLabel={t('corrections.discard')}
        isDestructive
        onConfirm={onClose}
        onClose={showForm}
      />
    );
  }
  return (
    <CorrectionSheet
      booking={booking}
      stock={stock}
      form={form}
      isSaving={isSaving}
      onChange={updateForm}
      onOpenKeypad={() => setSheetType('keypad')}
      onSubmit={() => submitBooking({ countId: booking.countId, ...form })}
      onClose={requestClose}
    />
  );
}
