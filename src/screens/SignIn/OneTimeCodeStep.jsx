import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useBackButton } from '../../hooks/useBackButton';
import { spacing } from '../../theme';
import { OneTimeCodeField } from './OneTimeCodeField';

export function OneTimeCodeStep({ form }) {
  const { t } = useTranslation();
  useBackButton(form.cancelOneTimeCode);

  return (
    <>
      <View style={styles.introduction}>
        <Text role="heading" variant="sheetTitle">
          {t('signIn.twoStepTitle')}
        </Text>
        <Text color="textSecondary">{t('signIn.oneTimeCodeHint')}</Text>
      </View>
      <OneTimeCodeField form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
