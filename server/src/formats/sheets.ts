import { readFile, stat } from 'node:fs/promises';
import { CsvError, parse } from 'csv-parse/sync';
import Encoding from 'encoding-japanese';
import type { Cell, Worksheet } from 'exceljs';
import maxBy from 'lodash/maxBy.js';

export interface Sheet {
  /** A CSV file's one sheet has no name. */
  name?: string;
  /** The rows that hold anything, numbered as a spreadsheet shows them. */
  rows: Row[];
}

export interface Row {
  number: number;
  cells: string[];
}

const maxFileMegabytes = 20;
const maxRows = 100_000;
/** The comma comes last, and so loses a tie: it is the one that cells often hold. */
const separators = ['\t', ';', '|', ','];
const rowsThatShowTheSeparator = 50;

/** Reads the visible sheets of an .xlsx workbook, or a CSV file, with every cell as text. */
export async function readSheets(path: string): Promise<Sheet[]> {
  if ((await stat(path)).size > maxFileMegabytes * 2 ** 20) {
    throw new Error(`${path} is over ${maxFileMegabytes} MB. Split it into smaller files.`);
  }
  const bytes = await readFile(path);
  if (/\.xls[xm]$/i.test(path)) return readWorkbook(path, bytes);
  return [{ rows: readCsv(path, bytes) }];
}

function readCsv(path: string, bytes: Buffer): Row[] {
  const from = Encoding.detect(bytes, ['UTF8', 'SJIS', 'UTF16']);
  const text = from && Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' });
  if (bytes.length > 0 && (!text || text.includes('\0'))) {
    throw new Error(`${path} is not text in UTF-8 or Shift_JIS. Save it as .xlsx or "CSV UTF-8".`);
  }
  const lines = (text || '').replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const rows: Row[] = [];
  try {
    parse(lines, {
      delimiter: findSeparator(lines),
      relaxColumnCount: true,
      trim: true,
      on_record(cells: string[]) {
        if (rows.push({ number: rows.length + 1, cells }) > maxRows) throw tooManyRows(path);
        return null;
      },
    });
    return filled(rows);
  } catch (cause) {
    if (!(cause instanceof CsvError)) throw cause;
    throw new Error(
      `Row ${rows.length + 1} of ${path} has a stray quotation mark. ` +
        'Put such a cell in quotes, and double the marks inside it: "The ""Best"" Cafe".',
      { cause },
    );
  }
}

/** The separator is the one on the most lines: a title or a comma in an address cannot win. */
function findSeparator(text: string): string | undefined {
  const lines = text.replace(/"[^"]*"/g, '').split('\n', rowsThatShowTheSeparator);
  return maxBy(separators, (separator) => lines.filter((line) => line.includes(separator)).length);
}

async function readWorkbook(path: string, bytes: Buffer): Promise<Sheet[]> {
  const { default: Excel } = await import('exceljs');
  // A drop-down list on a whole column would be expanded into a million cells.
  const options = { maxRows, ignoreNodes: ['dataValidations'] };
  const workbook = await new Excel.Workbook().xlsx
    .load(new Uint8Array(bytes).buffer, options)
    .catch((cause: Error) => {
      if (cause.message.startsWith('Max row count')) throw tooManyRows(path);
      throw new Error(
        `${path} is damaged, has a password, or is not a workbook. Save it again as .xlsx.`,
        { cause },
      );
    });
  return workbook.worksheets
    .filter((sheet) => sheet.state === 'visible')
    .map((sheet) => ({ name: sheet.name, rows: filled(rowsOf(sheet)) }));
}

function rowsOf(sheet: Worksheet): Row[] {
  const rows: Row[] = [];
  sheet.eachRow((row, number) => {
    const cells: string[] = [];
    row.eachCell((cell, column) => (cells[column - 1] = shownText(cell).trim()));
    rows.push({ number, cells: Array.from(cells, (text?: string) => text ?? '') });
  });
  return rows;
}

function shownText(cell: Cell): string {
  // A cell merged downwards speaks for each of its rows; one merged sideways is one cell.
  if (cell.master.col !== cell.col) return '';
  const { value, result, numFmt, text } = cell.master;
  const content: unknown = result ?? value;
  if (content instanceof Date) return content.toISOString().slice(0, 10);
  if (typeof content === 'object' && content && 'error' in content) return String(content.error);
  // Codes are often numbers with a format such as 0000000, which supplies their leading zeros.
  if (typeof content === 'number' && /^0+$/.test(numFmt)) return text.padStart(numFmt.length, '0');
  return text;
}

function filled(rows: Row[]): Row[] {
  return rows.filter(({ cells }) => cells.some(Boolean));
}

function tooManyRows(path: string): Error {
  return new Error(`${path} has over ${maxRows} rows, counting blank ones. Make it shorter.`);
}
