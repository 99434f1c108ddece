import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify, type Stringifier } from 'csv-stringify';

type Content = Iterable<string | Buffer> | AsyncIterable<string | Buffer>;

/** The file appears whole or not at all, and only its owner can read it. */
export async function writeWhole(file: string, content: Content): Promise<void> {
  const partial = `${file}.${process.pid}.partial`;
  await mkdir(path.dirname(file), { recursive: true });
  try {
    await pipeline(content, createWriteStream(partial, { mode: 0o600 }));
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/** Without the byte-order mark, Japanese Excel would read UTF-8 as Shift_JIS. */
export function excelCsv(rows: Iterable<unknown[]> | AsyncIterable<unknown[]>): Readable {
  return Readable.from(rows).compose<Stringifier>(
    stringify({
      bom: true,
      record_delimiter: 'windows',
      quoted_match: /[\r\n]/,
      escape_formulas: true,
      cast: { boolean: String },
    }),
  );
}
