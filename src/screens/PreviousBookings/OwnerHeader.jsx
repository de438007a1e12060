import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { isRejected } from '../../domain/booking';
import { selectIsOnline } from '../../store/device/selectors';
import { signOut } from '../../store/session/slice';
import { spacing } from '../../theme';

/** Says whose bookings follow, and what the signed-in user can do with them. */
export function OwnerHeader({ section }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { userName: name, tenantHost, isOtherTenant, data: entries } = section;
  const rejectedCount = entries.filter(({ booking }) =>
    isRejected(booking),
  ).length;

  function getInstruction() {
    if (isOtherTenant) {
      return t('previousBookings.otherTenant', { tenantHost });
    }
    return isOnline
      ? t('previousBookings.instruction', { name })
      : t('previousBookings.offline');
  }

  return (
    <View style={styles.header}>
      <Card style={styles.card}>
        <View style={styles.owner}>
          <Avatar name={name} isLarge />
          <Text role="heading" variant="screenTitle" style={styles.title}>
            {t('previousBookings.owner', { name, count: entries.length })}
          </Text>
        </View>
        <Text variant="secondary" color="textSecondary">
          {getInstruction()}
        </Text>
        <Button
          variant="text"
          isCompact
          icon="logout"
          label={t('previousBookings.signOut', { name })}
          onPress={() => dispatch(signOut())}
        />
      </Card>
      {rejectedCount > 0 && !isOtherTenant && (
        <Banner
          isInline
          tone="error"
          icon="alert-circle"
          text={t('previousBookings.rejected', { name, count: rejectedCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.xs },
  owner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
