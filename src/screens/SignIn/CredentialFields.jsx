import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { PasswordField } from './PasswordField';

const IDENTIFIER_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  maxLength: 254,
};

export function CredentialFields({ form }) {
  const { t } = useTranslation();
  const usernameInput = useRef(null);
  const passwordInput = useRef(null);

  return (
    <>
      <TextField
        label={t('signIn.tenantHost')}
        icon="domain"
        placeholder="erp.example.com"
        inputMode="url"
        autoComplete="off"
        onSubmitEditing={() => usernameInput.current.focus()}
        {...IDENTIFIER_PROPS}
        {...form.getFieldProps('tenantHost', t('signIn.tenantHostMissing'))}
      />
      <TextField
        ref={usernameInput}
        label={t('signIn.username')}
        icon="account-outline"
        inputMode="email"
        autoComplete="username"
        onSubmitEditing={() => passwordInput.current.focus()}
        {...IDENTIFIER_PROPS}
        {...form.getFieldProps('username', t('signIn.usernameMissing'))}
      />
      <PasswordField ref={passwordInput} form={form} />
    </>
  );
}
