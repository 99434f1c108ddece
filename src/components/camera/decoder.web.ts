import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';

const wasm = new URL('zxing-wasm/reader/zxing_reader.wasm', import.meta.url);

// Left alone, the library fetches its decoder from a third party's server.
prepareZXingModule({ overrides: { locateFile: () => wasm.href } });

export const decoder = new BarcodeDetector({ formats: ['qr_code', 'code_128'] });
