import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// Left alone, the library fetches its decoder from a third party's server.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

export const decoder = new BarcodeDetector({ formats: ['qr_code', 'code_128'] });
