import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';

function StockText({ systemQty, unit, style }) {
  const { t } = useTranslation();
  const { formatNumber, formatUnit } = useFormatters();

  return (
    <Text variant="secondary" color="textSecondary" style={style}>
      {systemQty === 0 ? (
        t('itemSearch.notInBin')
      ) : (
        <Trans
          i18nKey="itemSearch.stockHere"
          components={{
            quantity: <Text variant="bodyBold">{formatNumber(systemQty)}</Text>,
            unit: <>{formatUnit(unit)}</>,
          }}
        />
      )}
    </Text>
  );
}

/** `systemQty` is the item's stock in the current bin, or null if it is unknown. */
export function ResultRow({ item, systemQty, ...rowProps }) {
  const { isHandheld } = useLayout();
  const stockText = systemQty !== null && (
    <StockText
      systemQty={systemQty}
      unit={item.unit}
      style={!isHandheld && styles.stock}
    />
  );

  return (
    <ListRow
      title={item.description}
      subtitle={
        isHandheld && stockText ? (
          <>
            {item.number} · {stockText}
          </>
        ) : (
          item.number
        )
      }
      trailing={
        <>
          {!isHandheld && stockText}
          <Icon name={systemQty ? 'chevron-right' : 'plus-circle-outline'} />
        </>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  stock: { maxWidth: '44%', textAlign: 'right' },
});
