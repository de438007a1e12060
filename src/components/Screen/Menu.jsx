import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { selectHomeRouteName } from '../../navigation/selectHomeRouteName';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { selectUnreadCount } from '../../store/messages/selectors';
import { selectOutboxCount } from '../../store/outbox/selectors';
import { selectIsLead } from '../../store/session/selectors';
import {
  selectCurrentBinId,
  selectCurrentWarehouseId,
} from '../../store/warehouses/selectors';
import { createStyleHook, radii, shadows, sizes, spacing } from '../../theme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Overlay } from '../Overlay';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const HEADER_HEIGHT = sizes.touchTarget + sizes.mainControl;

export function Menu({ onClose }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isHandheld } = useLayout();
  const openScreen = useOpenScreen();
  const homeRouteName = useSelector(selectHomeRouteName);
  const hasWarehouse = useSelector(selectCurrentWarehouseId) !== null;
  const hasBin = useSelector(selectCurrentBinId) !== null;
  const isWarehouseLead = useSelector(selectIsLead) && hasWarehouse;
  const outboxCount = useSelector(selectOutboxCount);
  const unreadCount = useSelector(selectUnreadCount);

  const outboxBadge = outboxCount > 0 && (
    <Badge
      tone="warning"
      icon="clock-outline"
      label={formatNumber(outboxCount)}
    />
  );
  const unreadBadge = unreadCount > 0 && (
    <Badge
      tone="info"
      icon="circle-medium"
      label={t('menu.newCount', { count: unreadCount })}
    />
  );
  const safeAreaPadding = {
    paddingTop:
      insets.top + (isHandheld ? spacing.sm : HEADER_HEIGHT - spacing.xs),
    paddingRight: insets.right + spacing.md,
    paddingBottom: insets.bottom + spacing.sm,
  };

  function renderEntry(routeName, icon, label, badge) {
    function handlePress() {
      onClose();
      openScreen(routeName);
    }
    return (
      <Touchable role="menuitem" onPress={handlePress} style={styles.entry}>
        <Icon name={icon} />
        <Text variant="bodyBold" style={styles.label}>
          {label}
        </Text>
        {badge}
      </Touchable>
    );
  }

  return (
    <Overlay label={t('menu.title')} onClose={onClose} style={safeAreaPadding}>
      <View style={styles.card}>
        <ScrollView
          role="menu"
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.content}
        >
          <View style={styles.heading}>
            <SectionTitle>{t('menu.countSection')}</SectionTitle>
            {/* On a handheld the card leaves too little of the scrim to tap. */}
            {isHandheld && (
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            )}
          </View>
          {renderEntry(
            homeRouteName,
            'clipboard-list-outline',
            t('menu.stockTake'),
          )}
          {hasBin && renderEntry('ItemSearch', 'magnify', t('menu.findItem'))}
          {hasBin &&
            renderEntry('MoveStock', 'swap-horizontal', t('menu.moveStock'))}
          {renderEntry('Corrections', 'pencil-outline', t('menu.corrections'))}
          {renderEntry(
            'Outbox',
            'cloud-upload-outline',
            t('menu.outbox'),
            outboxBadge,
          )}
          <SectionTitle>{t('menu.shiftSection')}</SectionTitle>
          {renderEntry(
            'Notifications',
            'bell-outline',
            t('menu.notifications'),
            unreadBadge,
          )}
          {isWarehouseLead &&
            renderEntry('SendMessage', 'send-outline', t('menu.sendMessage'))}
          {isWarehouseLead &&
            renderEntry(
              'CountProgress',
              'chart-box-outline',
              t('menu.countProgress'),
            )}
          <View style={styles.divider} />
          {renderEntry('Settings', 'cog-outline', t('menu.settings'))}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    flexShrink: 1,
    alignSelf: 'flex-end',
    width: 290,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
  },
  label: { flex: 1 },
  divider: { height: 1, margin: spacing.xs, backgroundColor: colors.border },
}));
