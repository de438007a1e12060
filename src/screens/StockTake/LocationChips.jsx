import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { selectCurrentBin } from '../../store/catalog/selectors';
import { selectCurrentWarehouse } from '../../store/warehouses/selectors';
import { createStyleHook, radii, spacing } from '../../theme';

/** The header's warehouse and bin. Each opens its picker. */
export function LocationChips() {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const { isHandheld, isTablet } = useLayout();
  const warehouse = useSelector(selectCurrentWarehouse);
  const bin = useSelector(selectCurrentBin);
  const binCode = bin?.code ?? t('stockTake.unknownBin');

  return (
    <View style={styles.row}>
      <LocationChip
        aria-label={t('stockTake.changeWarehouse', { code: warehouse.code })}
        icon={!isHandheld && 'warehouse'}
        code={warehouse.code}
        name={isTablet && warehouse.name}
        onPress={() => openScreen('WarehousePicker')}
        style={[styles.warehouse, !isHandheld && styles.indented]}
      />
      <LocationChip
        aria-label={t('stockTake.changeBin', { code: binCode })}
        code={binCode}
        name={!isHandheld && bin?.label !== binCode && bin?.label}
        onPress={() => openScreen('BinPicker')}
        style={!isTablet && styles.fill}
      />
      {isHandheld && (
        <IconButton
          icon="magnify"
          color="onHeader"
          label={t('stockTake.findItem')}
          onPress={() => openScreen('ItemSearch')}
        />
      )}
    </View>
  );
}

function LocationChip({ icon, code, name, style, ...touchableProps }) {
  const styles = useStyles();

  return (
    <Touchable style={[styles.chip, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={20} color="onHeader" />}
      <Text
        variant="screenTitle"
        color="onHeader"
        numberOfLines={1}
        ellipsizeMode={name ? 'tail' : 'middle'}
        style={styles.text}
      >
        {code}
        {Boolean(name) && (
          <Text variant="secondary" color="onHeader">
            {`  ${name}`}
          </Text>
        )}
      </Text>
      <Icon name="menu-down" size={20} color="onHeader" />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flex: 1, flexDirection: 'row', paddingLeft: spacing.xs },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.headerControl,
  },
  warehouse: { flexShrink: 0, maxWidth: '40%', marginRight: spacing.sm },
  indented: { marginLeft: spacing.xs },
  fill: { flex: 1 },
  text: { flexGrow: 1, flexShrink: 1 },
}));
