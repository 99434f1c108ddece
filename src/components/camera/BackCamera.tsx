import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera, useCameraDevice, type CameraOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from './types';

type Props = CameraViewProps & { output: CameraOutput };

export function BackCamera({ active, style, output }: Props): ReactElement {
  const device = useCameraDevice('back');
  const outputs = useMemo(() => [output], [output]);
  return (
    <View style={style}>
      {device && (
        <Camera
          device={device}
          isActive={active}
          outputs={outputs}
          resizeMode="cover"
          // Android's default surface ignores rounded corners and screen transitions.
          implementationMode="compatible"
          enableNativeTapToFocusGesture
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
