import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useOpenBin } from '../../../navigation/useOpenBin';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { selectBinsById } from '../../../store/catalog/selectors';
import { selectBinSummary } from '../../../store/counts/binSelectors';

export function SwitchBinSheet({ binId, onScan, onClose }) {
  const { t } = useTranslation();
  const openBin = useOpenBin();
  const openScreen = useOpenScreen();
  const bin = useSelector(selectBinsById).get(binId);
  const { unbookedCount } = useSelector(selectBinSummary);

  function openReview() {
    onClose();
    openScreen('BookingReview', { nextBinId: binId });
  }

  return (
    <ConfirmSheet
      icon="archive-arrow-up-outline"
      tone="info"
      title={t('stockTake.switchBin.title', { bin: bin?.code })}
      text={t('stockTake.switchBin.text')}
      cancelLabel={t('stockTake.switchBin.stay')}
      confirmLabel={t('stockTake.switchBin.confirm')}
      onConfirm={() => openBin(binId)}
      expectsScan
      onScan={onScan}
      onClose={onClose}
    >
      {unbookedCount > 0 && (
        <>
          <Banner
            isInline
            tone="info"
            icon="pencil"
            text={t('stockTake.switchBin.unbooked', { count: unbookedCount })}
          />
          <Button
            variant="secondary"
            icon="clipboard-check-outline"
            label={t('stockTake.switchBin.review')}
            onPress={openReview}
          />
        </>
      )}
    </ConfirmSheet>
  );
}
