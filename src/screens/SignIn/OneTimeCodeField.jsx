import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';

export function OneTimeCodeField({ form }) {
  const { t } = useTranslation();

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
      onSubmitEditing={form.submitForm}
      {...form.getFieldProps('oneTimeCode', t('signIn.oneTimeCodeMissing'))}
    />
  );
}
