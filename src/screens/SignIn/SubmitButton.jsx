import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

export function SubmitButton({ form }) {
  const { t } = useTranslation();

  return (
    <Button
      label={form.isSubmitting ? t('signIn.submitting') : t('signIn.submit')}
      isBusy={form.isSubmitting}
      onPress={form.submitForm}
    />
  );
}
