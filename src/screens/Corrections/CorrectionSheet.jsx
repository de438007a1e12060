import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Difference } from '../../components/Difference';
import { ItemHeading } from '../../components/ItemHeading';
import { QuantityStepper } from '../../components/quantity/QuantityStepper';
import { Sheet } from '../../components/Sheet';
import { findNoteError } from '../../domain/correction';
import {
  addQuantities,
  calculateDifference,
  stepQuantity,
} from '../../domain/quantity';
import { CountDetails } from './CountDetails';
import { MovedStockBanner } from './MovedStockBanner';
import { ReasonFields } from './ReasonFields';

/** `form` is `{quantity, reason, note}`. `onSubmit` is called only if it is valid. */
export function CorrectionSheet({
  booking,
  stock: { currentQty, isLoading },
  form,
  isSaving,
  onChange,
  onOpenKeypad,
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const noteRef = useRef(null);
  const { item } = booking;
  const difference = calculateDifference(booking.quantity, form.quantity);
  const hasStockMoved = currentQty !== null && currentQty !== booking.quantity;
  const newQty = hasStockMoved
    ? addQuantities(currentQty, difference)
    : form.quantity;
  const isNoteInvalid = findNoteError(form) !== null;

  function submitForm() {
    setIsSubmitted(true);
    if (isNoteInvalid) {
      noteRef.current.focus();
    } else if (form.reason !== null) {
      onSubmit();
    }
  }

  return (
    <Sheet
      title={t('corrections.sheetTitle')}
      isScrolledToEnd={isNoteInvalid}
      onClose={onClose}
      closeLabel={t('common.cancel')}
      primaryAction={
        <Button
          label={
            isLoading ? t('corrections.checkingStock') : t('corrections.submit')
          }
          isBusy={isLoading || isSaving}
          disabled={difference === 0 || newQty < 0}
          onPress={submitForm}
        />
      }
    >
      <ItemHeading
        item={item}
        details={<CountDetails booking={booking} />}
        trailing={
          difference !== 0 && (
            <Difference variant="screenTitle" value={difference} />
          )
        }
      />
      {hasStockMoved && (
        <MovedStockBanner
          currentQty={currentQty}
          newQty={newQty}
          unit={item.unit}
        />
      )}
      <QuantityStepper
        quantity={form.quantity}
        unit={item.unit}
        onStep={change =>
          onChange({ quantity: stepQuantity(form.quantity, change) })
        }
        onPress={onOpenKeypad}
      />
      <ReasonFields
        form={form}
        isSubmitted={isSubmitted}
        noteRef={noteRef}
        onChange={onChange}
      />
    </Sheet>
  );
}
