import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { requestDiscard } from '../../store/outbox/actions';
import { spacing } from '../../theme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { BookingStatus } from './BookingStatus';
import { BookingSummary } from './BookingSummary';
import { CardActions } from './CardActions';

const STATE_APPEARANCES = {
  pending: {
    labelKey: 'outbox.states.pending',
    tone: 'warning',
    icon: 'clock-outline',
  },
  sending: {
    labelKey: 'outbox.states.sending',
    tone: 'info',
    icon: 'cloud-upload-outline',
  },
  failed: {
    labelKey: 'outbox.states.failed',
    tone: 'error',
    icon: 'alert-circle',
  },
};

/**
 * An entry of `selectOutboxEntries`. `actions` follow "Discard".
 * `isHeld` says that the outbox does not send the booking for now.
 */
export function BookingCard({ entry, actions = [], isHeld = false }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { booking, canDiscard } = entry;
  const { labelKey, tone, icon } = STATE_APPEARANCES[booking.state];
  const discardAction = {
    icon: 'trash-can-outline',
    label: t('outbox.discard'),
    disabled: !canDiscard,
    onPress: () => dispatch(requestDiscard([booking.localId])),
  };

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <BookingSummary
          booking={booking}
          badge={<Badge label={t(labelKey)} tone={tone} icon={icon} />}
        />
        <BookingStatus entry={entry} isHeld={isHeld} />
      </View>
      <CardActions actions={[discardAction, ...actions]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  content: { gap: spacing.xs, padding: spacing.md },
});
