import { renameSync, writeFileSync } from 'node:fs';
import JsBarcode from 'jsbarcode';
import QRCode from 'qrcode';

const width = 640;
const height = 480;
const codeSide = 360;

/** Each gives a code as a square of modules. */
const encoders = {
  qr(text: string) {
    const { modules } = QRCode.create(text);
    return { size: modules.size, isDark: (x: number, y: number) => modules.get(y, x) };
  },
  code128(text: string) {
    const encoded = { encodings: [] as { data: string }[] };
    JsBarcode(encoded, text, { format: 'CODE128' });
    const bars = encoded.encodings[0]!.data;
    return { size: bars.length, isDark: (x: number) => bars[x] === '1' };
  },
};
export type CodeFormat = keyof typeof encoders;

/** Writes a one-frame y4m video of a code, or of a blank wall. Chromium plays it in a loop. */
export function writeCameraVideo(file: string, text?: string, format: CodeFormat = 'qr'): void {
  const luma = Buffer.alloc(width * height, 235);
  if (text !== undefined) {
    const { size, isDark } = encoders[format](text);
    const scale = Math.floor(codeSide / size);
    const side = scale * size;
    const corner = ((height - side) >> 1) * width + ((width - side) >> 1);
    for (let y = 0; y < side; y++) {
      for (let x = 0; x < side; x++) {
        if (isDark(Math.floor(x / scale), Math.floor(y / scale))) luma[corner + y * width + x] = 16;
      }
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const greyChroma = Buffer.alloc((width * height) / 2, 128);
  // A camera that is running keeps the file that it opened.
  writeFileSync(`${file}.new`, Buffer.concat([header, luma, greyChroma]));
  renameSync(`${file}.new`, file);
}
