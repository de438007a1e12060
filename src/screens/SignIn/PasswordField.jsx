import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useSecretField } from './useSecretField';

export function PasswordField({ form, ref }) {
  const { t } = useTranslation();
  const fieldProps = useSecretField(
    form,
    'password',
    t('signIn.passwordMissing'),
  );
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      ref={ref}
      label={t('signIn.password')}
      icon="lock-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textSecondary"
          label={
            isVisible ? t('signIn.hidePassword') : t('signIn.showPassword')
          }
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
