import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../hooks/useServices';
import { selectIsForeground } from '../store/device/selectors';
import { CameraStatusContext } from './useCameraStatus';

export function CameraStatusProvider({ children }) {
  const { camera } = useServices();
  const isForeground = useSelector(selectIsForeground);
  const [status, setStatus] = useState(null);

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (isForeground) {
      camera.getStatus().then(setStatus);
    }
  }, [camera, isForeground]);

  const value = useMemo(() => ({ status, setStatus }), [status]);
  return <CameraStatusContext value={value}>{children}</CameraStatusContext>;
}
