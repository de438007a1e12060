import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { QuantityTile } from '../../components/quantity/QuantityTile';
import { Text } from '../../components/Text';
import { isQueued } from '../../domain/booking';
import { useFormatters } from '../../hooks/useFormatters';
import { CORRECTION_REASON_KEYS } from '../../i18n/textKeys';
import { spacing } from '../../theme';

const STATE_APPEARANCES = {
  queued: {
    labelKey: 'corrections.states.queued',
    tone: 'warning',
    icon: 'clock-outline',
  },
  correctionPending: {
    labelKey: 'corrections.states.correctionPending',
    tone: 'warning',
    icon: 'clock-edit-outline',
  },
  corrected: {
    labelKey: 'corrections.states.corrected',
    tone: 'success',
    icon: 'check-circle',
  },
  failed: {
    labelKey: 'corrections.states.failed',
    tone: 'error',
    icon: 'alert-circle',
  },
  superseded: {
    labelKey: 'corrections.states.superseded',
    tone: 'neutral',
    icon: 'history',
  },
};

/** Returns a key of `STATE_APPEARANCES`, or null for a booked count without a correction. */
function getCountState({ latest, isSuperseded }) {
  if (isSuperseded) {
    return 'superseded';
  }
  if (latest.state === 'failed') {
    return 'failed';
  }
  if (latest.reason === null) {
    return isQueued(latest) ? 'queued' : null;
  }
  return isQueued(latest) ? 'correctionPending' : 'corrected';
}

/** `entry` is one of `selectCountHistory`. `onSelect` receives its `countId`. */
export function CountRow({ entry, onSelect, ...rowProps }) {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatters();
  const { count, latest, isSuperseded } = entry;
  const { item } = count;
  const badge = STATE_APPEARANCES[getCountState(entry)];
  const correctionDetails = [
    latest.previousQty !== null &&
      t('corrections.correctedFrom', {
        quantity: formatNumber(latest.previousQty),
      }),
    latest.reason && t(CORRECTION_REASON_KEYS[latest.reason]),
    latest.note,
  ].filter(Boolean);

  return (
    <ListRow
      title={item.description}
      titleColor={isSuperseded ? 'textSecondary' : 'text'}
      subtitle={`${item.number} · ${count.binCode} · ${formatTime(count.createdAt)}`}
      trailing={<QuantityTile quantity={latest.quantity} unit={item.unit} />}
      onPress={isSuperseded ? undefined : () => onSelect(count.countId)}
      {...rowProps}
    >
      {badge && (
        <View style={styles.state}>
          <Badge
            label={t(badge.labelKey)}
            tone={badge.tone}
            icon={badge.icon}
          />
          {correctionDetails.length > 0 && (
            <Text
              variant="secondary"
              color="textSecondary"
              numberOfLines={3}
              style={styles.details}
            >
              {correctionDetails.join(' · ')}
            </Text>
          )}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingTop: spacing.xs,
  },
  details: { flexShrink: 1 },
});
