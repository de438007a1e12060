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
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();

  return (
    <Sheet
      onClose={onClose}
      secondaryAction={
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onClose}
        />
      }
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
