import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { useBackButton } from '../hooks/useBackButton';
import { useServices } from '../hooks/useServices';
import { CameraMessage } from './CameraMessage';
import { useCameraPermissionRequest, useCameraStatus } from './useCameraStatus';
import { Viewfinder } from './Viewfinder';

/** Scans continuously while it is mounted. Its codes go to the same handlers as a hardware scanner's. */
export function CameraPanel({ hint, onClose }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const status = useCameraStatus();
  useCameraPermissionRequest();
  useBackButton(onClose);

  if (status === 'absent') {
    return <CameraMessage tone="neutral" title={t('scanner.cameraAbsent')} />;
  }
  if (status === 'denied') {
    return (
      <CameraMessage tone="warning" title={t('scanner.cameraDenied')}>
        <Button
          variant="secondary"
          icon="cog-outline"
          isCompact
          label={t('scanner.enableCamera')}
          onPress={() => camera.openSettings()}
        />
      </CameraMessage>
    );
  }
  return (
    <Viewfinder
      hint={hint ?? t('scanner.hint')}
      isPermitted={status === 'granted'}
    />
  );
}
