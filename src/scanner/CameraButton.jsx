import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { useLayout } from '../hooks/useLayout';
import { useServices } from '../hooks/useServices';
import { useCameraStatus } from './useCameraStatus';

/** Opens and closes a `CameraPanel`. `isMain` is for a footer that has no other button. */
export function CameraButton({
  label,
  isMain = false,
  isOpen,
  onToggle,
  style,
}) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { isHandheld } = useLayout();
  const isDenied = useCameraStatus() === 'denied';

  function getButtonProps() {
    if (isOpen) {
      return { icon: isMain && 'close', label: t('stockTake.closeCamera') };
    }
    if (isDenied) {
      return {
        icon: isMain && 'cog-outline',
        label: t('scanner.enableCamera'),
        onPress: () => camera.openSettings(),
      };
    }
    return isMain
      ? { icon: 'barcode-scan', label, variant: 'primary' }
      : { icon: !isHandheld && 'barcode-scan', label };
  }

  return (
    <Button
      variant="secondary"
      onPress={onToggle}
      style={style}
      {...getButtonProps()}
    />
  );
}
