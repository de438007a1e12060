import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectLineChanges } from '../../../store/counts/selectors';
import { spacing } from '../../../theme';
import { UndoButton } from '../line/LineButtons';

const MAX_LISTED_CHANGES = 8;

/** The scans and edits of a line that can be undone, newest first. */
export function LastChanges({ item }) {
  const { t } = useTranslation();
  const { formatDifference, formatTime } = useFormatters();
  const changes = useSelector(state => selectLineChanges(state, item.id));

  function getSourceLabel({ source, difference }) {
    if (source === 'edit') {
      return t('stockTake.sources.edit');
    }
    const isPack =
      difference > 1 &&
      item.barcodes.some(({ packQty }) => packQty === difference);
    return isPack ? t('stockTake.sources.pack') : t('stockTake.sources.scan');
  }

  if (changes.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <Text role="heading" variant="label" color="textSecondary">
        {t('stockTake.lastScans')}
      </Text>
      {changes.slice(0, MAX_LISTED_CHANGES).map((change, index) => (
        <View key={index} style={styles.row}>
          <Icon
            name={change.source === 'scan' ? 'barcode' : 'dialpad'}
            color="textSecondary"
          />
          <Text variant="bodyBold">{formatDifference(change.difference)}</Text>
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={1}
            style={styles.source}
          >
            {`${getSourceLabel(change)} · ${formatTime(change.time)}`}
          </Text>
          {index === 0 && <UndoButton item={item} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 36,
  },
  source: { flex: 1 },
});
