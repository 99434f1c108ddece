import { useEffect, useState } from 'react';
import { getDefaultCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import type { CameraAccess } from './types';

/** Asks on mount, and looks again whenever the app comes back from the phone's Settings. */
export function useCameraAccess(): CameraAccess {
  const { hasPermission, requestPermission } = useCameraPermission();
  // Android keeps saying "not determined" after a first refusal, so the status cannot tell.
  const [step, setStep] = useState<'asking' | 'asked' | 'no_device'>('asking');

  useEffect(() => {
    async function ask(): Promise<void> {
      if (!(await getDefaultCameraDevice('back'))) return setStep('no_device');
      if (!hasPermission) await requestPermission();
      setStep('asked');
    }
    ask().catch(() => setStep('no_device'));
  }, [hasPermission, requestPermission]);

  if (step !== 'asked') return step;
  return hasPermission ? 'granted' : 'denied';
}
