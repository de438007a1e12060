import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { contentStyles } from '../../components/contentStyles';
import { Text } from '../../components/Text';
import { useConfig } from '../../hooks/useConfig';
import { useLayout } from '../../hooks/useLayout';
import { selectPreferences } from '../../store/preferences/selectors';
import { spacing } from '../../theme';
import { CredentialFields } from './CredentialFields';
import { OneTimeCodeStep } from './OneTimeCodeStep';
import { SignInError } from './SignInError';
import { SubmitButton } from './SubmitButton';
import { useSignInForm } from './useSignInForm';

export function SignInForm() {
  const { t } = useTranslation();
  const { isHandheld } = useLayout();
  const { defaultTenantHost } = useConfig();
  const { lastTenantHost } = useSelector(selectPreferences);
  const form = useSignInForm({
    tenantHost: lastTenantHost ?? defaultTenantHost,
  });

  return (
    <View
      style={[
        contentStyles.form,
        isHandheld ? styles.compactForm : styles.form,
      ]}
    >
      {form.needsOneTimeCode ? (
        <OneTimeCodeStep form={form} />
      ) : (
        <CredentialFields form={form} />
      )}
      {form.error && <SignInError error={form.error} />}
      <View style={styles.action}>
        <SubmitButton form={form} />
      </View>
      {form.needsOneTimeCode ? (
        <Button
          variant="secondary"
          label={t('common.back')}
          disabled={form.isSubmitting}
          onPress={form.cancelOneTimeCode}
        />
      ) : (
        <Text variant="secondary" color="textSecondary" style={styles.hint}>
          {t('signIn.hint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.lg },
  compactForm: { gap: spacing.sm, paddingTop: spacing.sm },
  action: { paddingTop: spacing.xs },
  hint: { textAlign: 'center' },
});
