import maxBy from 'lodash/maxBy.js';
import { checkPayoutAccount, type PayoutAccount } from '../../formats/payoutAccount';
import { readSheets, type Row, type Sheet } from '../../formats/sheets';
import { storeCells, tidy } from './cells';
import { countHeadings, mapColumns, type Columns, type Field, type Mapping } from './columns';

export interface ListOptions {
  mapping: Mapping;
  sheet?: string;
  /** 0 says that there is no header. */
  headerRow?: number;
}

export interface StoreDetails {
  storeCode?: string;
  name: string;
  kanaName?: string;
  category?: string;
  area?: string;
  address?: string;
  note?: string;
  acceptance?: 'own' | 'network';
  active?: boolean;
  jpqrId?: string;
  account?: PayoutAccount;
}

export interface ListedStore {
  row: number;
  details: StoreDetails;
}

/** Something to tell the operator about one row. */
export interface Remark {
  row: number;
  text: string;
}

export interface StoreList {
  sheet?: string;
  header?: Row;
  columns: Columns;
  stores: ListedStore[];
  skipped: Remark[];
  problems: Remark[];
}

const rowsThatMayBeTheHeader = 30;
const dittoMarks = new Set(['〃', '同上']);
const total = /^(合 ?計|総 ?計|小 ?計|計|以 ?上|total)[ :]*([\d,]+\D{0,8})?$/i;
const noteOrSubheading = /^([※■◆●]|# |(注|出典|source|note) ?[:)\d]|【[^】]*】$|[^\p{L}\p{N}]+$)/iu;
const accountFields = ['bankCode', 'branchCode', 'accountType', 'accountNumber', 'holderName'];

/** Reads a town's list of stores. Rows that cannot be read come back as problems. */
export async function readStoreList(path: string, options: ListOptions): Promise<StoreList> {
  const sheet = chooseSheet(await readSheets(path), options);
  if (sheet.rows.length === 0) throw new Error(`${path} is empty.`);
  const header = findHeader(sheet, options);
  const columns = mapColumns(header?.cells ?? [], options.mapping);
  if (!columns.has('name')) throw new Error(explainMissingName(path, sheet, header));

  const rows = sheet.rows.filter(({ number }) => number > (header?.number ?? 0));
  if (rows.length === 0) throw new Error(`${path} has a header, but no stores below it.`);
  return { sheet: sheet.name, header, columns, ...readRows(rows, columns, header) };
}

function chooseSheet(sheets: Sheet[], options: ListOptions): Sheet {
  const listing = (some: Sheet[]): string => some.map(({ name }) => `"${name}"`).join(', ');
  if (options.sheet !== undefined) {
    const named = sheets.find(({ name }) => name === options.sheet);
    if (!named) throw new Error(`The file has no sheet named "${options.sheet}".`);
    return named;
  }
  const withRows = sheets.filter(({ rows }) => rows.length > 0);
  const withHeader = withRows.filter((sheet) => findHeader(sheet, options));
  const likely = withHeader.length > 0 ? withHeader : withRows;
  if (likely.length > 1) {
    throw new Error(`The sheets ${listing(likely)} could each be the list. Name one with --sheet.`);
  }
  return likely[0] ?? { rows: [] };
}

function findHeader({ rows }: Sheet, { mapping, headerRow }: ListOptions): Row | undefined {
  if (headerRow === 0) return undefined;
  if (headerRow) {
    return rows.find(({ number }) => number === headerRow) ?? { number: headerRow, cells: [] };
  }
  const best = maxBy(rows.slice(0, rowsThatMayBeTheHeader), (row) => countHeadings(row, mapping));
  return best && countHeadings(best, mapping) > 0 ? best : undefined;
}

function explainMissingName(path: string, { rows }: Sheet, header: Row | undefined): string {
  const { number, cells } = header ?? rows[0] ?? { number: 1, cells: [] };
  const shown = cells.slice(0, 20).map((cell, index) => `  ${index + 1}: ${cell.slice(0, 40)}`);
  return [
    header
      ? `${path} has no heading for the store's name, such as 店舗名.`
      : `${path} has no header row with a known heading, such as 店舗名.`,
    `Row ${number} has these columns:`,
    ...shown,
    'Say which is which, for example: --map name=2,category=3,address=4',
    ...(header ? [] : [`If row ${number} is a header after all, add --header-row ${number}.`]),
  ].join('\n');
}

function readRows(
  rows: Row[],
  columns: Columns,
  header: Row | undefined,
): Pick<StoreList, 'stores' | 'skipped' | 'problems'> {
  const stores: ListedStore[] = [];
  const skipped: Remark[] = [];
  const problems: Remark[] = [];
  const width = header?.cells.length ?? 0;
  const nameHeading = tidy(header?.cells[columns.get('name') ?? 0] ?? '');
  let above: Partial<Record<Field, string>> = {};

  for (const { number: row, cells } of rows) {
    const given: typeof above = {};
    for (const [field, index] of columns) {
      const cell = tidy(cells[index] ?? '');
      if (cell) given[field] = dittoMarks.has(cell) ? above[field] : cell;
    }

    if (given.name && given.name === nameHeading) {
      skipped.push({ row, text: 'repeats the header' });
    } else if (isNoStore(cells)) {
      skipped.push({ row, text: `is a note or a total, and is left out: ${cells.find(Boolean)}` });
    } else if (width > 0 && cells.slice(width).some(Boolean)) {
      const text = 'has more cells than the header. Quote a cell with a comma, or add a heading';
      problems.push({ row, text });
    } else {
      const read = readDetails(given);
      if ('problem' in read) problems.push({ row, text: read.problem });
      else stores.push({ row, details: read.details });
      above = given;
    }
  }
  return { stores, skipped, problems };
}

function isNoStore(cells: string[]): boolean {
  const [first = '', ...others] = cells.filter(Boolean).map((cell) => cell.normalize('NFKC'));
  if (total.test(first)) return others.every((cell) => /^[\d,]+\D{0,8}$/.test(cell));
  return others.length === 0 && noteOrSubheading.test(first);
}

function readDetails(
  given: Partial<Record<Field, string>>,
): { details: StoreDetails } | { problem: string } {
  if (!given.name) return { problem: 'has no store name' };
  const { data, error } = storeCells.safeParse(given);
  if (error) {
    const faults = error.issues.map(({ path: [field], message }) => {
      const cell = JSON.stringify(given[field as Field]?.slice(0, 40));
      return `has the ${String(field)} ${cell}. ${message}`;
    });
    return { problem: faults.join('; ') };
  }

  const { bankCode, branchCode, accountType, accountNumber, holderName, ...details } = data;
  if (bankCode && branchCode && accountType && accountNumber && holderName) {
    const account = { bankCode, branchCode, accountType, accountNumber, holderName };
    const checked = checkPayoutAccount(account);
    return 'problem' in checked
      ? { problem: `has a wrong payout account: ${checked.problem}` }
      : { details: { ...details, account } };
  }
  const lacking = accountFields.filter((field) => !(field in data));
  if (lacking.length === accountFields.length) return { details };
  return { problem: `has a payout account without its ${lacking.join(', ')}` };
}
