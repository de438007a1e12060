import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { getRowPosition, ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import { selectItemLocations } from '../../../store/catalog/selectors';
import { selectCurrentBinId } from '../../../store/warehouses/selectors';
import { createStyleHook, spacing } from '../../../theme';

const MAX_LISTED_BINS = 3;

/** Lists the bins that should hold an item which was found here, largest stock first. */
export function UnexpectedItemNote({ item, line }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatQuantity } = useFormatters();
  const openScreen = useOpenScreen();
  const binId = useSelector(selectCurrentBinId);
  const locations = useSelector(state => selectItemLocations(state, item.id))
    .filter(({ bin, systemQty }) => bin.id !== binId && systemQty > 0)
    .sort((first, second) => second.systemQty - first.systemQty);
  const listedLocations = locations.slice(0, MAX_LISTED_BINS);

  function openTransfer(sourceBinId) {
    openScreen('MoveStock', {
      itemId: item.id,
      sourceBinId,
      targetBinId: binId,
      quantity: line.countedQty || undefined,
    });
  }

  return (
    <View style={styles.note}>
      <Text variant="secondary" color="textSecondary">
        {locations.length === 0
          ? t('stockTake.notExpected')
          : t('stockTake.expectedElsewhere', { count: locations.length })}
      </Text>
      <View>
        {listedLocations.map(({ bin, systemQty }, index) => (
          <ListRow
            key={bin.id}
            title={t('stockTake.moveHere', { bin: bin.code })}
            titleColor="info"
            subtitle={formatQuantity(systemQty, item.unit)}
            hasChevron
            onPress={() => openTransfer(bin.id)}
            style={styles.location}
            {...getRowPosition(index, listedLocations.length)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  note: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  location: {
    paddingVertical: spacing.xs,
    backgroundColor: colors.infoContainer,
  },
}));
