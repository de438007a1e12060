import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useFormatters } from '../../hooks/useFormatters';
import { useBinCode } from './useBinCode';

/** Announces the count that is booked before the transfer. `side` is a `TransferSide`. */
export function PrecedingCountNotice({ side, unit }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const bin = useBinCode(side.binId);
  const quantity = formatQuantity(side.precedingCountQty, unit);

  return (
    <Banner
      tone="info"
      icon="pencil"
      text={
        side.precedingCountQty === side.currentQty
          ? t('moveStock.countBookedFirst', { bin, quantity })
          : t('moveStock.reducedCountBookedFirst', { bin })
      }
    />
  );
}
