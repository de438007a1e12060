import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { selectStockAsOf } from '../../store/catalog/selectors';
import { selectIsOnline } from '../../store/device/selectors';
import { selectCurrentBinId } from '../../store/warehouses/selectors';
import { selectIsBinDeleted } from './selectors';
import { useBinRefresh } from './useBinRefresh';

/** The most important thing to know about a bin whose lines are shown, if there is any. */
export function BinNotice() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const openScreen = useOpenScreen();
  const isOnline = useSelector(selectIsOnline);
  const isBinDeleted = useSelector(selectIsBinDeleted);
  const stockAsOf = useSelector(state =>
    selectStockAsOf(state, selectCurrentBinId(state)),
  );
  const { error, refreshStock } = useBinRefresh();

  if (isBinDeleted) {
    return (
      <Banner
        tone="error"
        icon="archive-remove-outline"
        text={t('errors.unknown_bin')}
        onPress={() => openScreen('BinPicker')}
      />
    );
  }
  if (stockAsOf === null) {
    return (
      <Banner
        tone="warning"
        icon="cloud-alert-outline"
        text={t('stockTake.stockUnknown')}
        onPress={isOnline ? refreshStock : undefined}
      />
    );
  }
  if (error && isOnline) {
    return (
      <Banner
        tone="warning"
        icon="refresh"
        text={t('stockTake.refreshFailed', { time: formatDateTime(stockAsOf) })}
        onPress={refreshStock}
      />
    );
  }
  return null;
}
