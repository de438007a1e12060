import { memo } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { spacing } from '../../theme';

export const AisleRow = memo(function AisleRow({
  aisle,
  binCount,
  countedBinCount,
  differingBinCount,
  ...rowPosition
}) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const name = t('countProgress.aisle', { aisle });

  return (
    <ListRow
      hasChevron
      onPress={() => openScreen('AisleBins', { aisle })}
      {...rowPosition}
    >
      <View style={styles.texts}>
        <Text variant="bodyBold" style={styles.text}>
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary" style={styles.text}>
          <Trans
            i18nKey={
              differingBinCount === 0
                ? 'countProgress.aisleProgress'
                : 'countProgress.aisleProgressWithDifferences'
            }
            count={differingBinCount}
            values={{ binCount, countedBinCount }}
            components={{ bold: <Text variant="label" /> }}
          />
        </Text>
      </View>
      <ProgressBar
        label={name}
        progress={countedBinCount / binCount}
        highlightedProgress={differingBinCount / binCount}
        style={styles.bar}
      />
    </ListRow>
  );
});

const styles = StyleSheet.create({
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  bar: { height: spacing.sm, marginTop: spacing.sm, marginBottom: spacing.xs },
});
