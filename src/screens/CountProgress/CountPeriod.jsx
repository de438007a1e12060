import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';

export function CountPeriod({ startedAt, onStartCount }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" color="textSecondary">
        {startedAt === null
          ? t('countProgress.lastSevenDays')
          : t('countProgress.since', { time: formatDateTime(startedAt) })}
      </Text>
      <Button
        variant="text"
        isCompact
        label={t('countProgress.newCount')}
        onPress={onStartCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
    paddingLeft: spacing.xs,
  },
});
