import { useEffect, useState } from 'react';
import { closeCamera, onCamerasChanged, openCamera } from './cameraStream.web';
import type { CameraAccess } from './types';

async function tryCamera(): Promise<CameraAccess> {
  try {
    closeCamera(await openCamera());
    return 'granted';
  } catch (error) {
    return (error as Error).name === 'NotAllowedError' ? 'denied' : 'no_device';
  }
}

export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');

  useEffect(() => {
    const mounted = new AbortController();
    let newest: Promise<CameraAccess>;
    function check(): void {
      if (document.hidden) return;
      const attempt = (newest = tryCamera());
      void attempt.then((answer) => attempt === newest && setAccess(answer));
    }
    check();
    document.addEventListener('visibilitychange', check, { signal: mounted.signal });
    onCamerasChanged(check, mounted.signal);
    return () => mounted.abort();
  }, []);

  return access;
}
