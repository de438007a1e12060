import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook, radii, spacing } from '../theme';
import { Card } from './Card';
import { contentStyles } from './contentStyles';

const TITLE_WIDTHS = ['70%', '50%', '80%', '60%', '45%'];

export function SkeletonRows() {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[contentStyles.list, styles.list]}
    >
      {TITLE_WIDTHS.map(width => (
        <Card key={width} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.texts}>
            <View style={[styles.text, { width }]} />
            <View style={styles.text} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  list: { flex: 1, gap: spacing.sm, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  tile: {
    width: 44,
    height: 44,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceVariant,
  },
  texts: { flex: 1, gap: spacing.sm },
  text: {
    width: '30%',
    height: 12,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceVariant,
  },
}));
