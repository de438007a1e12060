import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { NextBinButton } from './NextBinButton';

export function EmptyBin() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();

  return (
    <EmptyState
      icon="archive-outline"
      title={t('stockTake.emptyBin')}
      text={t('stockTake.emptyBinText')}
    >
      <Button
        variant="secondary"
        icon="magnify"
        label={t('stockTake.findItem')}
        onPress={() => openScreen('ItemSearch')}
      />
      <NextBinButton variant="text" />
    </EmptyState>
  );
}
