import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { useCameraStatus } from '../../scanner/useCameraStatus';

export function CameraButton({ label, isMain = false, isOpen, onToggle }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { isHandheld } = useLayout();
  const isDenied = useCameraStatus() === 'denied';

  if (isOpen) {
    return (
      <Button
        variant="secondary"
        label={t('moveStock.closeCamera')}
        onPress={onToggle}
      />
    );
  }
  return (
    <Button
      variant={isMain && !isDenied ? 'primary' : 'secondary'}
      icon={!isDenied && (isMain || !isHandheld) && 'barcode-scan'}
      label={isDenied ? t('scanner.enableCamera') : label}
      onPress={isDenied ? () => camera.openSettings() : onToggle}
    />
  );
}
