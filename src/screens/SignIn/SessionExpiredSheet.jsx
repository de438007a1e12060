import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { NETWORK_ERROR_CODE } from '../../api/ApiError';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { selectOutboxCount } from '../../store/outbox/selectors';
import { selectSession } from '../../store/session/selectors';
import { postponeSignIn, signOut } from '../../store/session/slice';
import { OneTimeCodeField } from './OneTimeCodeField';
import { PasswordField } from './PasswordField';
import { SignInError } from './SignInError';
import { SubmitButton } from './SubmitButton';
import { useSignInForm } from './useSignInForm';

// An outage prevents the sign-in, but must not stop the count.
const OUTAGE_CODES = [
  NETWORK_ERROR_CODE,
  'erp_unavailable',
  'server_error',
  'server_unavailable',
];

/** The password field gets no automatic focus, because the operator may still be scanning. */
export function SessionExpiredSheet() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const session = useSelector(selectSession);
  const outboxCount = useSelector(selectOutboxCount);
  const form = useSignInForm(session);

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <View style={styles.visibleArea}>
        <Sheet
          icon="lock-clock"
          tone="warning"
          title={t('signIn.expiredTitle')}
          text={
            form.needsOneTimeCode
              ? t('signIn.oneTimeCodeHint')
              : t('signIn.expiredText', { name: session.displayName })
          }
          onClose={() => Keyboard.dismiss()}
          primaryAction={<SubmitButton form={form} />}
        >
          {outboxCount > 0 && (
            <Banner
              isInline
              tone="info"
              icon="cloud-upload-outline"
              text={t('signIn.bookingsKept', { count: outboxCount })}
            />
          )}
          {form.needsOneTimeCode ? (
            <OneTimeCodeField form={form} />
          ) : (
            <PasswordField form={form} />
          )}
          {form.error && <SignInError error={form.error} />}
          {OUTAGE_CODES.includes(form.error?.code) && (
            <Button
              isCompact
              variant="secondary"
              label={t('signIn.keepCounting')}
              onPress={() => dispatch(postponeSignIn())}
            />
          )}
          <Button
            isCompact
            variant="text"
            label={t('signIn.switchUser')}
            disabled={form.isSubmitting}
            onPress={() => dispatch(signOut())}
          />
        </Sheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ visibleArea: { flex: 1 } });
