import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { useLayout } from '../hooks/useLayout';
import { useServices } from '../hooks/useServices';
import { createStyleHook, radii, sizes } from '../theme';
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
  const styles = useStyles();
  const { camera } = useServices();
  const { isHandheld } = useLayout();
  const isDenied = useCameraStatus() === 'denied';

  function getButtonProps() {
    if (isOpen) {
      return { icon: isMain && 'close', label: t('scanner.closeCamera') };
    }
    if (isDenied) {
      return {
        icon: isMain && 'cog-outline',
        label: t('scanner.enableCamera'),
        onPress: () => camera.openSettings(),
        style: [style, !isMain && styles.wideButton],
      };
    }
    return {
      icon: 'barcode-scan',
      label,
      variant: isMain ? 'primary' : 'secondary',
    };
  }

  // Beside another button, a handheld has room for an icon only. The panel explains a denied permission.
  if (isHandheld && !isMain) {
    const icon = isDenied ? 'camera-off-outline' : 'barcode-scan';
    return (
      <IconButton
        icon={isOpen ? 'close' : icon}
        label={isOpen ? t('scanner.closeCamera') : label}
        onPress={onToggle}
        style={styles.roundButton}
      />
    );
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

const useStyles = createStyleHook(colors => ({
  wideButton: { flexGrow: 1.4 },
  roundButton: {
    width: sizes.mainControl,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.round,
  },
}));
