import { useImperativeHandle, type ReactElement } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';
import { BackCamera } from './BackCamera';
import { photoFormat } from './photoFormat';
import type { PhotoCameraProps } from './types';

export function PhotoCamera({ ref, ...view }: PhotoCameraProps): ReactElement {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: photoFormat.size,
    quality: photoFormat.quality,
  });

  useImperativeHandle(ref, () => ({
    async capture() {
      const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
      const uri = `file://${filePath}`;
      // React Native's FormData takes a file's address where a browser's takes a Blob.
      const file = { uri, type: photoFormat.type, name: photoFormat.name } as unknown as Blob;
      return { uri, file };
    },
  }));

  return <BackCamera {...view} output={output} />;
}
