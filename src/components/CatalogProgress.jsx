import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectCatalogDownload,
  selectIsCatalogRestored,
} from '../store/catalog/selectors';
import { refreshCatalog } from '../store/catalog/slice';
import { selectIsOnline } from '../store/device/selectors';
import { selectCurrentWarehouse } from '../store/warehouses/selectors';
import { createStyleHook, spacing } from '../theme';
import { Banner } from './Banner';
import { contentStyles } from './contentStyles';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/**
 * Shows the download of the open warehouse until its offline copy is complete.
 * It goes below a list, so that no row moves under a finger when it disappears.
 */
export function CatalogProgress() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const warehouse = useSelector(selectCurrentWarehouse);
  const isRestored = useSelector(selectIsCatalogRestored);
  const isOnline = useSelector(selectIsOnline);
  const { isComplete, isRunning, progress, error } = useSelector(
    selectCatalogDownload,
  );

  function getLabel() {
    if (!isRunning) {
      return t('warehousePicker.downloadPaused');
    }
    return progress === 0
      ? t('warehousePicker.downloadPreparing', { warehouse: warehouse.code })
      : t('warehousePicker.downloading', { warehouse: warehouse.code });
  }

  if (warehouse === null || !isRestored || isComplete) {
    return null;
  }
  if (error && isOnline) {
    return (
      <Banner
        tone="error"
        icon="cloud-alert-outline"
        text={t('warehousePicker.downloadFailed')}
        onPress={() => dispatch(refreshCatalog())}
      />
    );
  }
  const label = getLabel();
  return (
    <View style={styles.bar}>
      <View style={[contentStyles.list, styles.content]}>
        <View style={styles.labelRow}>
          <Icon
            name={isRunning ? 'cloud-download-outline' : 'pause-circle-outline'}
            size={20}
            color="textSecondary"
          />
          <Text variant="label" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text variant="label">
            {t('warehousePicker.downloadPercent', {
              percent: Math.floor(progress * 100),
            })}
          </Text>
        </View>
        <ProgressBar label={label} progress={progress} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.xs, paddingTop: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
}));
