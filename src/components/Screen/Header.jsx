import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useLayout } from '../../hooks/useLayout';
import { selectUnreadCount } from '../../store/messages/selectors';
import { selectOutboxCount } from '../../store/outbox/selectors';
import { createStyleHook, sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { BrandRow } from './BrandRow';

/**
 * The brand row and the title bar; on a handheld, the title bar alone.
 * `titleContent` replaces the back button and `title`. `hasNavigation={false}` removes every exit.
 */
export function Header({
  title,
  titleContent,
  hasNavigation = true,
  onBack,
  onOpenMenu,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const hasBackButton = useNavigationState(
    ({ routes }) => routes[0].key !== route.key,
  );
  const { isHandheld } = useLayout();
  const badgeCount = useSelector(
    state => selectUnreadCount(state) + selectOutboxCount(state),
  );

  return (
    <SafeAreaView edges={['top']} style={styles.header}>
      {!isHandheld && <BrandRow hasNavigation={hasNavigation} />}
      <SafeAreaView
        edges={['left', 'right']}
        style={!isHandheld && styles.titleBar}
      >
        <View style={styles.titleRow}>
          {titleContent ?? (
            <>
              {hasBackButton && (
                <IconButton
                  icon="chevron-left"
                  color="onHeader"
                  label={t('common.back')}
                  onPress={onBack ?? (() => navigation.goBack())}
                />
              )}
              <Text
                role="heading"
                variant="screenTitle"
                color="onHeader"
                numberOfLines={2}
                style={[styles.title, !hasBackButton && styles.leadingTitle]}
              >
                {title}
              </Text>
            </>
          )}
          {hasNavigation && (
            <IconButton
              icon="menu"
              color="onHeader"
              label={t('menu.title')}
              badgeCount={isHandheld ? badgeCount : 0}
              onPress={onOpenMenu}
            />
          )}
        </View>
      </SafeAreaView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(colors => ({
  header: { backgroundColor: colors.header },
  titleBar: { backgroundColor: colors.titleBar },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.mainControl,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  leadingTitle: { paddingLeft: spacing.md },
}));
