import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Difference } from '../../../components/Difference';
import { Text } from '../../../components/Text';
import { calculateDifference } from '../../../domain/quantity';
import { useFormatters } from '../../../hooks/useFormatters';

/** The item number and the system quantity. `hasPackSize` adds the size of the item's pack. */
export function LineDetails({ item, line, hasPackSize = false }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const pack = hasPackSize && item.barcodes.find(({ packQty }) => packQty > 1);

  return (
    <Text
      variant="secondary"
      color="textSecondary"
      numberOfLines={hasPackSize ? undefined : 1}
      ellipsizeMode="head"
      style={styles.text}
    >
      {`${item.number} · `}
      <Trans
        i18nKey="stockTake.systemQty"
        values={{ quantity: formatNumber(line.systemQty) }}
        components={{ bold: <Text variant="label" /> }}
      />
      {pack &&
        ` · ${t('stockTake.packSize', { quantity: formatNumber(pack.packQty) })}`}
    </Text>
  );
}

export function LineDifference({ line: { systemQty, countedQty } }) {
  return (
    countedQty !== null && (
      <Difference
        value={calculateDifference(systemQty, countedQty)}
        numberOfLines={1}
        style={styles.text}
      />
    )
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
