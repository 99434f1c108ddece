import { renameSync, writeFileSync } from 'node:fs';
import QRCode from 'qrcode';

const width = 640;
const height = 480;
const codeSide = 320;

/** Writes a one-frame y4m video of a QR code, or of a blank wall. Chromium plays it in a loop. */
export function writeCameraVideo(file: string, text?: string): void {
  const luma = Buffer.alloc(width * height, 235);
  if (text !== undefined) {
    const { modules } = QRCode.create(text);
    const scale = Math.floor(codeSide / modules.size);
    const side = scale * modules.size;
    const corner = ((height - side) >> 1) * width + ((width - side) >> 1);
    for (let y = 0; y < side; y++) {
      for (let x = 0; x < side; x++) {
        const isDark = modules.get(Math.floor(y / scale), Math.floor(x / scale));
        if (isDark) luma[corner + y * width + x] = 16;
      }
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const greyChroma = Buffer.alloc((width * height) / 2, 128);
  // A camera that is running keeps the file that it opened.
  writeFileSync(`${file}.new`, Buffer.concat([header, luma, greyChroma]));
  renameSync(`${file}.new`, file);
}
