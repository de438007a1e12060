import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import {
  selectCatalogDownload,
  selectCatalogUpdatedAt,
  selectItemsById,
} from '../../store/catalog/selectors';
import { refreshCatalog } from '../../store/catalog/slice';
import { selectCanCallServer } from '../../store/session/selectors';
import { selectCurrentWarehouseId } from '../../store/warehouses/selectors';
import { spacing, useColors } from '../../theme';

export function OfflineDataRow() {
  const { t } = useTranslation();
  const { formatDateTime, formatError } = useFormatters();
  const colors = useColors();
  const dispatch = useDispatch();
  const hasWarehouse = useSelector(selectCurrentWarehouseId) !== null;
  const canCallServer = useSelector(selectCanCallServer);
  const itemCount = useSelector(selectItemsById).size;
  const updatedAt = useSelector(selectCatalogUpdatedAt);
  const { isComplete, isRunning, progress, error } = useSelector(
    selectCatalogDownload,
  );

  function getSummary() {
    if (!hasWarehouse) {
      return t('settings.offlineDataNoWarehouse');
    }
    if (isComplete) {
      const time = formatDateTime(updatedAt);
      return t('settings.offlineDataSummary', { count: itemCount, time });
    }
    return isRunning
      ? t('settings.offlineDataProgress')
      : t('settings.offlineDataIncomplete');
  }

  return (
    <ListRow
      isLast
      title={t('settings.offlineData')}
      subtitle={getSummary()}
      leading={<Icon name="database-check-outline" color="textSecondary" />}
      trailing={
        isRunning ? (
          <ActivityIndicator
            aria-label={t('settings.offlineDataProgress')}
            color={colors.primary}
          />
        ) : (
          <IconButton
            icon="refresh"
            label={t('settings.refreshOfflineData')}
            disabled={!hasWarehouse || !canCallServer}
            onPress={() => dispatch(refreshCatalog())}
            style={styles.refreshButton}
          />
        )
      }
    >
      {isRunning && !isComplete && (
        <ProgressBar
          label={t('settings.offlineData')}
          progress={progress}
          style={styles.progress}
        />
      )}
      {error && (
        <Text role="alert" variant="label" color="error">
          {formatError(error)}
        </Text>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon with the chevrons of the other rows.
  refreshButton: { margin: -spacing.md },
  progress: { marginTop: spacing.sm },
});
