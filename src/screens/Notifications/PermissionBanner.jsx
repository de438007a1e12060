import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner';
import { useServices } from '../../hooks/useServices';
import { selectIsForeground } from '../../store/device/selectors';

export function PermissionBanner() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [hasPermission, setHasPermission] = useState(true);

  // The user can return from the system's settings with another permission.
  useEffect(() => {
    if (isForeground) {
      notifications.hasPermission().then(setHasPermission);
    }
  }, [isForeground, notifications]);

  if (hasPermission) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="bell-off-outline"
      text={t('notifications.permissionDenied')}
      onPress={() => notifications.openSettings()}
    />
  );
}
