import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';

/** A sheet with two answers. Cancelling calls `onClose`. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  ...sheetProps
}) {
  const { t } = useTranslation();

  return (
    <Sheet
      closeLabel={cancelLabel ?? t('common.cancel')}
      primaryAction={
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />
      }
      {...sheetProps}
    />
  );
}
