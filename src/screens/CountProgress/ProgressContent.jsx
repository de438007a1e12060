import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useFormatters } from '../../hooks/useFormatters';
import {
  selectProgress,
  selectProgressError,
} from '../../store/countProgress/selectors';
import { refreshProgress } from '../../store/countProgress/slice';
import { selectCanCallServer } from '../../store/session/selectors';
import { ProgressLists } from './ProgressLists';

export function ProgressContent({ onStartCount }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDateTime } = useFormatters();
  const progress = useSelector(selectProgress);
  const error = useSelector(selectProgressError);
  const canCallServer = useSelector(selectCanCallServer);
  const retryLoad = () => dispatch(refreshProgress());

  if (progress !== null) {
    const time = formatDateTime(progress.asOf);
    return (
      <>
        <ProgressLists progress={progress} onStartCount={onStartCount} />
        {(error !== null || !canCallServer) && (
          <Banner
            tone="warning"
            icon="history"
            text={t('countProgress.outdated', { time })}
            onPress={canCallServer ? retryLoad : undefined}
          />
        )}
      </>
    );
  }
  if (!canCallServer) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('countProgress.offline')}
        text={t('countProgress.offlineText')}
      />
    );
  }
  return error === null ? (
    <SkeletonRows />
  ) : (
    <ErrorState error={error} onRetry={retryLoad} />
  );
}
