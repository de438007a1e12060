import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { useSecretField } from './useSecretField';

export function OneTimeCodeField({ form }) {
  const { t } = useTranslation();
  const fieldProps = useSecretField(
    form,
    'oneTimeCode',
    t('signIn.oneTimeCodeMissing'),
  );

  return (
    <TextField
      label={t('signIn.oneTimeCode')}
      icon="shield-key-outline"
      autoFocus
      autoComplete="one-time-code"
      inputMode="numeric"
      enterKeyHint="go"
      maxLength={32}
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
