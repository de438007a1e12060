import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useOpenScreen } from '../../navigation/useOpenScreen';
import { selectUnbookedCountsByBinId } from '../../store/counts/selectors';
import { selectIsOnline } from '../../store/device/selectors';
import { selectOutboxCount } from '../../store/outbox/selectors';
import { signOut } from '../../store/session/slice';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const isOnline = useSelector(selectIsOnline);
  const outboxCount = useSelector(selectOutboxCount);
  const unbookedBinCount = useSelector(selectUnbookedCountsByBinId).size;

  const confirmationProps = {
    icon: 'logout',
    title: t('settings.signOutTitle'),
    text: t('settings.signOutText'),
    confirmLabel: t('settings.signOut'),
  };
  const warningProps = {
    icon: 'cloud-alert-outline',
    tone: 'warning',
    title: t('settings.signOutOutboxTitle', { count: outboxCount }),
    text: t('settings.signOutOutboxText', { count: outboxCount }),
    confirmLabel: t('settings.signOutAnyway'),
    isDestructive: true,
  };

  function openOutbox() {
    onClose();
    openScreen('Outbox');
  }

  return (
    <ConfirmSheet
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
      {...(outboxCount > 0 ? warningProps : confirmationProps)}
    >
      {outboxCount > 0 && (
        <ListRow
          isFirst
          isLast
          hasChevron
          title={t('settings.signOutOpenOutbox')}
          leading={<Icon name="cloud-upload-outline" color="textSecondary" />}
          onPress={openOutbox}
        />
      )}
      {!isOnline && (
        <Banner
          isInline
          tone="warning"
          icon="cloud-off-outline"
          text={t('settings.signOutOffline')}
        />
      )}
      {unbookedBinCount > 0 && (
        <Banner
          isInline
          tone="info"
          icon="pencil"
          text={t('settings.signOutUnbooked', { count: unbookedBinCount })}
        />
      )}
    </ConfirmSheet>
  );
}
