import { useEffect } from 'react';
import { phone } from './phone';

// The library's own permission hook runs, on top of this stand-in for its native side.
jest.mock('react-native-vision-camera/src/VisionCamera', () => {
  const { phone } = require('./phone');
  return {
    VisionCamera: {
      get cameraPermissionStatus() {
        return phone.cameraPermission;
      },
      async requestCameraPermission() {
        if (phone.cameraPermission === 'not-determined' && phone.allowsCamera) {
          phone.cameraPermission = 'authorized';
        }
        return phone.cameraPermission === 'authorized';
      },
    },
  };
});

export const {
  useCameraPermission,
} = require('react-native-vision-camera/src/hooks/usePermission');

export const useCameraDevice = () => (phone.hasCamera ? { id: 'back' } : undefined);
export const getDefaultCameraDevice = async () => useCameraDevice();

export const usePhotoOutput = ({ containerFormat = 'heic' }) => ({
  capturePhotoToFile: async () => ({ filePath: `/cache/photo.${containerFormat}` }),
});

export function Camera({ isActive, outputs: [output] }) {
  useEffect(() => {
    if (isActive) phone.cameraOutputs.add(output);
    return () => void phone.cameraOutputs.delete(output);
  }, [isActive, output]);
  return null;
}
