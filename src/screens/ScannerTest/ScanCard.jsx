import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createStyleHook, spacing } from '../../theme';
import { formatRawCode } from './formatRawCode';
import { MatchDetails } from './MatchDetails';

export function ScanCard({ scan, match, isLatest }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgesByMatchType = {
    item: { tone: 'success', icon: 'check', label: t('settings.testItem') },
    bin: {
      tone: 'info',
      icon: 'archive-outline',
      label: t('settings.testBin'),
    },
    ambiguous: {
      tone: 'warning',
      icon: 'call-split',
      label: t('settings.testAmbiguous'),
    },
    unknown: {
      tone: 'error',
      icon: 'alert-circle',
      label: t('settings.testUnknown'),
    },
  };

  return (
    <Card
      accessible
      role="listitem"
      style={[styles.card, isLatest && styles.latestCard]}
    >
      <View style={styles.summary}>
        <Badge {...badgesByMatchType[match.type]} />
        <Text variant="secondary" color="textSecondary">
          {`#${scan.number} · ${t('settings.testCharacters', { count: scan.code.length })}`}
        </Text>
      </View>
      <View style={styles.code}>
        <Text variant="screenTitle">{formatRawCode(scan.code)}</Text>
      </View>
      <MatchDetails match={match} />
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { gap: spacing.sm, marginBottom: spacing.sm, padding: spacing.md },
  latestCard: { borderColor: colors.primary },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  code: {
    padding: spacing.md,
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
}));
