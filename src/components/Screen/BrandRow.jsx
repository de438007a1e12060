import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useOpenScreen } from '../../navigation/useOpenScreen';
import { selectUnreadCount } from '../../store/messages/selectors';
import { selectOutboxCount } from '../../store/outbox/selectors';
import { selectSession } from '../../store/session/selectors';
import { sizes, spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function BrandRow({ hasNavigation }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const session = useSelector(selectSession);
  const outboxCount = useSelector(selectOutboxCount);
  const unreadCount = useSelector(selectUnreadCount);

  return (
    <SafeAreaView edges={['left', 'right']}>
      <View style={styles.row}>
        <Logo size={28} />
        <Text variant="sheetTitle" color="onHeader" style={styles.name}>
          {t('common.appName')}
        </Text>
        {hasNavigation && (
          <>
            <IconButton
              icon={
                outboxCount > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'
              }
              color="onHeader"
              label={t('menu.outbox')}
              badgeCount={outboxCount}
              onPress={() => openScreen('Outbox')}
            />
            <IconButton
              icon="bell-outline"
              color="onHeader"
              label={t('menu.notifications')}
              badgeCount={unreadCount}
              onPress={() => openScreen('Notifications')}
            />
            <Touchable
              aria-label={t('menu.settings')}
              onPress={() => openScreen('Settings')}
              style={styles.profile}
            >
              <Avatar
                name={session.displayName}
                color="header"
                backgroundColor="onHeader"
              />
            </Touchable>
          </>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  name: { flex: 1, paddingLeft: spacing.sm },
  profile: { alignItems: 'center', justifyContent: 'center' },
});
