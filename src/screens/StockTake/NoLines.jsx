import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { selectIsCatalogRestored } from '../../store/catalog/selectors';
import { selectCanCallServer } from '../../store/session/selectors';
import { EmptyBin } from './EmptyBin';
import { selectIsBinDeleted, selectIsStockKnown } from './selectors';
import { useBinRefresh } from './useBinRefresh';

/** Says why the current bin has no lines. */
export function NoLines() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isBinDeleted = useSelector(selectIsBinDeleted);
  const isStockKnown = useSelector(selectIsStockKnown);
  const canCallServer = useSelector(selectCanCallServer);
  const { error, refreshStock } = useBinRefresh();
  const isRestored = useSelector(selectIsCatalogRestored);

  if (isBinDeleted) {
    return (
      <EmptyState
        icon="archive-remove-outline"
        tone="warning"
        title={t('stockTake.deletedBin')}
        text={t('errors.unknown_bin')}
      >
        <Button
          variant="secondary"
          label={t('stockTake.chooseBin')}
          onPress={() => openScreen('BinPicker')}
        />
      </EmptyState>
    );
  }
  if (isStockKnown) {
    return <EmptyBin />;
  }
  if (isRestored && !canCallServer) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('stockTake.notDownloaded')}
        text={t('stockTake.notDownloadedText')}
      />
    );
  }
  return error ? (
    <ErrorState error={error} onRetry={refreshStock} />
  ) : (
    <SkeletonRows />
  );
}

export function NoMatchingLines({ filter }) {
  const { t } = useTranslation();
  const texts =
    filter === 'uncounted'
      ? {
          title: t('stockTake.allCounted'),
          text: t('stockTake.allCountedText'),
        }
      : {
          title: t('stockTake.noDifferences'),
          text: t('stockTake.noDifferencesText'),
        };

  return <EmptyState icon="check-all" tone="success" {...texts} />;
}
