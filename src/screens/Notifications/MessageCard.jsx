import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenBin } from '../../navigation/useOpenBin';
import { spacing } from '../../theme';

export function MessageCard({ message, isNew }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const openBin = useOpenBin();
  const { senderName, sentAt, text, binId, binCode } = message;

  return (
    <Card role="listitem" style={styles.card}>
      <View style={styles.header}>
        <Avatar name={senderName} />
        <Text variant="bodyBold" numberOfLines={2} style={styles.sender}>
          {senderName}
        </Text>
        {isNew && (
          <Badge
            tone="info"
            icon="circle-medium"
            label={t('notifications.new')}
          />
        )}
        <Text variant="secondary" color="textSecondary">
          {formatTime(sentAt)}
        </Text>
      </View>
      <Text>{text}</Text>
      {binId !== null && (
        <Button
          variant="secondary"
          isCompact
          icon="flag-outline"
          label={t('notifications.openBin', { binCode })}
          onPress={() => openBin(binId, { isRecount: true })}
          style={styles.binButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sender: { flex: 1 },
  binButton: { alignSelf: 'flex-start', maxWidth: '100%' },
});
