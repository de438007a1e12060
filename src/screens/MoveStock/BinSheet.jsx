import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BinList } from '../../components/BinList/BinList';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/Overlay';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook, radii, sizes, spacing } from '../../theme';

/**
 * Chooses the form's `field`, 'binId' or 'targetBinId', from the list or by a scan.
 * It is not a `Sheet`, whose scroll view cannot hold a virtualized list.
 */
export function BinSheet({ form, field, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const title =
    field === 'binId' ? t('moveStock.sourceTitle') : t('moveStock.targetTitle');

  function closeIfAccepted(isAccepted) {
    if (isAccepted) {
      onClose();
    }
  }

  return (
    <Overlay
      label={title}
      onClose={onClose}
      onScan={code => closeIfAccepted(form.scanBin(field, code))}
      style={{ paddingTop: insets.top }}
    >
      <View
        style={[
          styles.panel,
          isTablet ? styles.centeredPanel : { paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.heading}>
          <Text role="heading" variant="sheetTitle" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <BinList
          selectedBinId={form.values[field]}
          onSelect={binId => closeIfAccepted(form.setBin(field, binId))}
        />
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(colors => ({
  panel: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    marginTop: spacing.xl,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  centeredPanel: { marginBottom: spacing.xxl, borderRadius: radii.sheet },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
}));
