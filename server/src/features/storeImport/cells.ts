import { z } from 'zod';
import * as field from '#contract/fields';
import { bareNumber, fullWidthKatakana, singleSpaced } from '#contract/typing';

// The rule for each cell of a store list.

const notPrinted = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const halfWidthOrDecomposed = /[｡-ﾟ]+|.\p{Mn}/gu;

/** Keeps ㈱, 﨑 and full-width letters as the store writes them, which NFKC would not. */
export function tidy(cell: string): string {
  const visible = cell.replace(notPrinted, '');
  return singleSpaced(visible.replace(halfWidthOrDecomposed, (text) => text.normalize('NFKC')));
}

const narrow = (cell: string): string => cell.normalize('NFKC');

const text = (maxLength: number): z.ZodString =>
  field
    .text(maxLength)
    .refine((cell) => !/^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!)$/.test(cell), 'Is a formula error')
    .refine((cell) => !cell.includes('\ufffd'), 'Has a character lost in an earlier conversion');

/** Excel makes a long run of digits into 1.23E+28, and the digits are gone. */
const code = z
  .string()
  .overwrite((cell) => narrow(cell).replace(/^="(.*)"$|^'(.*)$/, '$1$2'))
  .refine((cell) => !/^\d(\.\d+)?E\+\d+$/i.test(cell), {
    error: 'Was rounded by the spreadsheet; format the column as text and enter it again',
    abort: true,
  });

/** A bank's numbers have fixed widths, so zeros that a spreadsheet dropped can be put back. */
const bankNumber = (width: number): z.ZodString =>
  code
    .overwrite((cell) => bareNumber(cell).replace(/^\d+$/, (rest) => rest.padStart(width, '0')))
    .regex(new RegExp(`^\\d{${width}}$`), `Must be ${width} digits`);

function oneOf<const Value>(...choices: [Value, string[]][]): z.ZodType<Value, string> {
  const values = new Map(choices.flatMap(([value, words]) => words.map((word) => [word, value])));
  return z
    .string()
    .overwrite((cell) => narrow(cell).toLowerCase())
    .refine((word) => values.has(word), `Must be one of ${[...values.keys()].join(' ')}`)
    .transform((word) => values.get(word) as Value);
}

/** A blank cell is left out, so that it changes nothing. */
export const storeCells = z
  .object({
    storeCode: code.regex(/^\w[\w. -]{0,63}$/, 'Must be up to 64 letters, digits and hyphens'),
    name: text(100),
    kanaName: text(100).overwrite(fullWidthKatakana),
    category: text(100).overwrite(narrow),
    area: text(100).overwrite(narrow),
    address: text(200),
    note: text(500),
    acceptance: oneOf(
      ['own', ['own', '専用', '独自', '自社']],
      ['network', ['network', 'jpqr', '共通', '統一']],
    ),
    active: oneOf(
      [true, ['true', 'yes', 'y', '1', '○', '〇', '可', 'はい', '有効', '取扱中']],
      [false, ['false', 'no', 'n', '0', '×', '不可', 'いいえ', '無効', '休止', '停止']],
    ),
    jpqrId: code.pipe(field.jpqrId),
    bankCode: bankNumber(4),
    branchCode: bankNumber(3),
    accountType: oneOf(
      ['ordinary', ['ordinary', '普通', '普通預金', '普', '1']],
      ['current', ['current', '当座', '当座預金', '当', '2']],
    ),
    accountNumber: bankNumber(7),
    holderName: text(100),
  })
  .partial()
  .required({ name: true });
