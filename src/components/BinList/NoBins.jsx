import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectCatalogDownload,
  selectIsLoadingBins,
} from '../../store/catalog/selectors';
import { refreshCatalog } from '../../store/catalog/slice';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { SkeletonRows } from '../SkeletonRows';

/** Says why the device has no bins of the open warehouse. */
export function NoBins() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLoading = useSelector(selectIsLoadingBins);
  const { isComplete, error } = useSelector(selectCatalogDownload);
  const retryDownload = () => dispatch(refreshCatalog());

  if (isLoading) {
    return <SkeletonRows />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={retryDownload} />;
  }
  if (!isComplete) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('binPicker.notDownloaded')}
        text={t('binPicker.notDownloadedText')}
      />
    );
  }
  return (
    <EmptyState
      icon="archive-outline"
      title={t('binPicker.noBins')}
      text={t('binPicker.noBinsText')}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('warehousePicker.checkAgain')}
        onPress={retryDownload}
      />
    </EmptyState>
  );
}
