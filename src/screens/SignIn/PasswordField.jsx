import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';

export function PasswordField({ form, ref }) {
  const { t } = useTranslation();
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
      onSubmitEditing={form.submitForm}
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
      {...form.getFieldProps('password', t('signIn.passwordMissing'))}
    />
  );
}
