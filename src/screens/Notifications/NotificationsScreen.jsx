import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { selectIsOnline } from '../../store/device/selectors';
import { refreshMessages } from '../../store/messages/inboxSlice';
import { selectInbox } from '../../store/messages/selectors';
import { selectCurrentWarehouseId } from '../../store/warehouses/selectors';
import { MessageList } from './MessageList';
import { PermissionBanner } from './PermissionBanner';

function EmptyInbox({ hint }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="bell-outline"
      title={t('notifications.empty')}
      text={hint}
    />
  );
}

function Inbox() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { messages, isLoaded, isLoading, error } = useSelector(selectInbox);

  const refreshInbox = useCallback(() => {
    if (isOnline) {
      dispatch(refreshMessages());
    }
  }, [isOnline, dispatch]);
  useFocusEffect(refreshInbox);

  if (messages.length > 0) {
    return (
      <>
        {isOnline && error && (
          <Banner
            tone="error"
            icon="alert-circle"
            text={t('notifications.refreshFailed')}
            onPress={refreshInbox}
          />
        )}
        <MessageList
          messages={messages}
          isLoading={isLoading}
          onRefresh={refreshInbox}
        />
      </>
    );
  }
  if (!isOnline) {
    return <EmptyInbox hint={t('notifications.offlineHint')} />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={refreshInbox} />;
  }
  return isLoaded ? (
    <EmptyInbox hint={t('notifications.emptyHint')} />
  ) : (
    <SkeletonRows />
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const hasWarehouse = useSelector(selectCurrentWarehouseId) !== null;

  return (
    <Screen title={t('notifications.title')}>
      {hasWarehouse ? (
        <>
          <PermissionBanner />
          <Inbox />
        </>
      ) : (
        <EmptyInbox hint={t('notifications.noWarehouseHint')} />
      )}
    </Screen>
  );
}
