import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyleHook, radii, sizes, spacing } from '../../theme';

export function WarehouseSelect({ warehouse, ...touchableProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('sendMessage.warehouse');
  const value = `${warehouse.code} · ${warehouse.name}`;

  return (
    <View>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}, ${value}`}
        style={styles.select}
        {...touchableProps}
      >
        <Icon name="warehouse" color="textSecondary" />
        <Text numberOfLines={2} style={styles.value}>
          {value}
        </Text>
        <Icon name="menu-down" color="textSecondary" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  label: { padding: spacing.xs },
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.mainControl,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  value: { flex: 1, paddingVertical: spacing.xs },
}));
