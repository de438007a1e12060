import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { selectCatalogUpdatedAt } from '../../store/catalog/selectors';
import { selectIsOnline } from '../../store/device/selectors';
import {
  selectFailedCount,
  selectQueuedCount,
} from '../../store/outbox/selectors';
import { Banner } from '../Banner';

const ROUTES_THAT_LIST_BOOKINGS = ['Outbox', 'PreviousBookings'];

export function StatusBanners() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const openScreen = useOpenScreen();
  const listsBookings = ROUTES_THAT_LIST_BOOKINGS.includes(useRoute().name);
  const isOnline = useSelector(selectIsOnline);
  const queuedCount = useSelector(selectQueuedCount);
  const failedCount = useSelector(selectFailedCount);
  const catalogUpdatedAt = useSelector(selectCatalogUpdatedAt);
  const openOutbox = () => openScreen('Outbox');

  function getOfflineText() {
    if (queuedCount > 0) {
      return t('common.offlineQueued', { count: queuedCount });
    }
    return catalogUpdatedAt
      ? t('common.offlineDataAge', { time: formatDateTime(catalogUpdatedAt) })
      : t('common.offline');
  }

  return (
    <View style={styles.row}>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          text={getOfflineText()}
          onPress={queuedCount > 0 && !listsBookings ? openOutbox : undefined}
          style={styles.offline}
        />
      )}
      {failedCount > 0 && !listsBookings && (
        <Banner
          tone="error"
          icon="alert-circle"
          text={t('common.failedCount', { count: failedCount })}
          onPress={openOutbox}
          style={styles.failed}
        />
      )}
    </View>
  );
}

// The banners share a row where both fit, which leaves more height for the lines.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  offline: { flexGrow: 1, flexBasis: 172 },
  failed: { flexGrow: 1, maxWidth: '100%' },
});
