import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';

function StockText({ systemQty, unit }) {
  const { t } = useTranslation();
  const { formatNumber, formatUnit } = useFormatters();

  return (
    <Text variant="secondary" color="textSecondary" style={styles.stock}>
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
  return (
    <ListRow
      title={item.description}
      subtitle={item.number}
      trailing={
        <>
          {systemQty !== null && (
            <StockText systemQty={systemQty} unit={item.unit} />
          )}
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
