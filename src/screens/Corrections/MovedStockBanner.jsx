import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useFormatters } from '../../hooks/useFormatters';

/** Shows the stock that results from a correction, when it is not the corrected quantity. */
export function MovedStockBanner({ currentQty, newQty, unit }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const values = {
    currentQty: formatQuantity(currentQty, unit),
    newQty: formatQuantity(newQty, unit),
  };

  if (newQty < 0) {
    return (
      <Banner
        isInline
        tone="error"
        icon="alert-circle"
        text={t('corrections.negativeStock', values)}
      />
    );
  }
  return (
    <Banner
      isInline
      tone="warning"
      icon="swap-horizontal"
      text={
        newQty === currentQty
          ? t('corrections.stockMoved', values)
          : t('corrections.stockMovedResult', values)
      }
    />
  );
}
