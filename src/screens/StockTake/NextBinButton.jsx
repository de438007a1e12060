import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { useOpenBin } from '../../navigation/useOpenBin';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { selectNextBin } from './selectors';

/** Opens the next bin to count, or the Bin picker after the last one. */
export function NextBinButton({ variant }) {
  const { t } = useTranslation();
  const openBin = useOpenBin();
  const openScreen = useOpenScreen();
  const bin = useSelector(selectNextBin);

  return (
    <Button
      variant={variant}
      isCompact
      icon="arrow-right"
      label={
        bin
          ? t('stockTake.nextBin', { bin: bin.code })
          : t('stockTake.chooseBin')
      }
      onPress={() => (bin ? openBin(bin.id) : openScreen('BinPicker'))}
    />
  );
}
