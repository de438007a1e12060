import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../hooks/useServices';
import { selectIsForeground } from '../store/device/selectors';
import { showToast } from '../store/feedback/slice';
import { markMessagesAnnounced } from '../store/messages/inboxSlice';
import { selectUnannouncedMessages } from '../store/messages/selectors';
import { selectHasPreviousBookings } from '../store/outbox/selectors';
import { selectSubscription } from '../store/push/selectors';
import { selectOwnerKey } from '../store/session/selectors';
import { selectCurrentWarehouse } from '../store/warehouses/selectors';
import { useOpenScreen } from './useOpenScreen';

const selectIsSubscribed = state => selectSubscription(state) !== null;

const selectHasNotificationsRoute = state =>
  selectOwnerKey(state) !== null && !selectHasPreviousBookings(state);

function useBackgroundDelivery() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const isSubscribed = useSelector(selectIsSubscribed);
  const isForeground = useSelector(selectIsForeground);
  const warehouseCode = useSelector(selectCurrentWarehouse)?.code;

  useEffect(() => {
    if (isSubscribed) {
      notifications.requestPermission();
      return () => notifications.stopForegroundService();
    }
  }, [isSubscribed, notifications]);

  // Android forbids starting a foreground service from the background.
  useEffect(() => {
    if (isSubscribed && isForeground) {
      notifications.startForegroundService({
        title: t('notifications.serviceTitle', { warehouseCode }),
        body: t('notifications.serviceText'),
        channelName: t('notifications.serviceChannel'),
      });
    }
  }, [isSubscribed, isForeground, warehouseCode, notifications, t]);
}

function useMessageAnnouncements() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { notifications } = useServices();
  const navigation = useNavigation();
  const messages = useSelector(selectUnannouncedMessages);
  const isForeground = useSelector(selectIsForeground);
  const hasRoute = useSelector(selectHasNotificationsRoute);

  const announceMessage = useEffectEvent(({ id, senderName, text }) => {
    if (!isForeground) {
      notifications.showNotification({
        id,
        title: senderName,
        body: text,
        channelName: t('notifications.messageChannel'),
      });
    } else if (navigation.getCurrentRoute()?.name !== 'Notifications') {
      dispatch(
        showToast({
          tone: 'info',
          icon: 'message-text',
          textKey: 'notifications.messageFrom',
          values: { senderName },
          detail: text,
          routeName: hasRoute ? 'Notifications' : undefined,
        }),
      );
    }
  });

  useEffect(() => {
    if (messages.length > 0) {
      messages.forEach(message => announceMessage(message));
      dispatch(markMessagesAnnounced(messages.map(({ id }) => id)));
    }
  }, [messages, dispatch]);
}

// A tap before sign-in stays pending until the navigator has the screen.
function useNotificationPress() {
  const { notifications } = useServices();
  const openScreen = useOpenScreen();
  const hasRoute = useSelector(selectHasNotificationsRoute);
  const [isPending, setIsPending] = useState(false);

  useEffect(
    () => notifications.onNotificationPress(() => setIsPending(true)),
    [notifications],
  );

  useEffect(() => {
    if (isPending && hasRoute) {
      setIsPending(false);
      openScreen('Notifications');
    }
  }, [isPending, hasRoute, openScreen]);
}

/** Connects the inbox to toasts, the system's notifications and the navigator. */
export function NotificationBridge() {
  useBackgroundDelivery();
  useMessageAnnouncements();
  useNotificationPress();

  return null;
}
