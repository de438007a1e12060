import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonRows } from '../../components/SkeletonRows';
import {
  selectBinStock,
  selectStockRequest,
} from '../../store/catalog/selectors';
import { refreshBinStock } from '../../store/catalog/slice';
import { useBinCode } from './useBinCode';

/** Says why a bin lists no items. */
export function NoStock({ binId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const binCode = useBinCode(binId);
  const isStockKnown = useSelector(
    state => selectBinStock(state, binId) !== null,
  );
  const request = useSelector(state => selectStockRequest(state, binId));

  if (isStockKnown) {
    return (
      <EmptyState
        icon="archive-outline"
        title={t('moveStock.emptyBin', { bin: binCode })}
        text={t('moveStock.emptyBinText')}
      />
    );
  }
  if (request?.error) {
    return (
      <ErrorState
        error={request.error}
        onRetry={() => dispatch(refreshBinStock(binId))}
      />
    );
  }
  return request?.isLoading ? (
    <SkeletonRows />
  ) : (
    <EmptyState
      icon="cloud-off-outline"
      title={t('moveStock.notDownloaded')}
      text={t('moveStock.notDownloadedText')}
    />
  );
}
