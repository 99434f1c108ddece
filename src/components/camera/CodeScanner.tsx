import type { ReactElement } from 'react';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { BackCamera } from './BackCamera';
import type { CodeScannerProps } from './types';
import { useCodeReporter } from './useCodeReporter';

// A new array would rebuild the camera session on every render.
const barcodeFormats: TargetBarcodeFormat[] = ['qr-code', 'code-128'];

export function CodeScanner(props: CodeScannerProps): ReactElement {
  const output = useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned: useCodeReporter(props),
    onError: (error) => console.warn('A camera frame could not be decoded', error),
  });
  return <BackCamera active={props.active} style={props.style} output={output} />;
}
