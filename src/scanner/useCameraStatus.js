import { createContext, useContext, useEffect } from 'react';

import { useServices } from '../hooks/useServices';

export const CameraStatusContext = createContext(null);

/** @returns {'granted' | 'denied' | 'undetermined' | 'absent' | null} null until it is known. */
export function useCameraStatus() {
  return useContext(CameraStatusContext).status;
}

/** Asks for the camera permission if the user has not decided yet. */
export function useCameraPermissionRequest() {
  const { camera } = useServices();
  const { status, setStatus } = useContext(CameraStatusContext);

  useEffect(() => {
    if (status === 'undetermined') {
      camera.requestPermission().then(setStatus);
    }
  }, [camera, status, setStatus]);
}
