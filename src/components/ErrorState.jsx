import { useTranslation } from 'react-i18next';

import { useFormatters } from '../hooks/useFormatters';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Shows why loading failed. `error` is `{code, message}`. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();

  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadFailed')}
      text={formatError(error)}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.tryAgain')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
