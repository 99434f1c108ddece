import { rm } from 'node:fs/promises';
import path from 'node:path';
import { excelCsv, writeWhole } from '../../formats/outputFiles';
import { writeZengin, type ZenginAccount } from '../../formats/zengin';
import type { Operator } from '../operator/Operator';
import type { Payer } from './settle';
import { entryRow, summaryRows, type Period, type StatementEntry, type Totals } from './statement';

interface SettlementLine extends Totals {
  storeId: string;
  fileName: string;
  /** Null too once the bank has sent the payout back, since a later settlement pays that again. */
  payee: ZenginAccount | null;
  withheldBecause: string | null;
}

export interface SettlementFiles {
  payDate: string;
  lines: SettlementLine[];
  statementFolder: string;
  /** Missing when no store is paid. */
  payoutFile?: string;
}

/** Writes a closed settlement's files from its record, so that it can be done again. */
export function writeSettlementFiles(
  operator: Operator,
  day: string,
  folder: string,
): Promise<SettlementFiles> {
  return operator.transaction('snapshot', async () => {
    const { payer, ...period } = await operator.row<Period & { payer: Payer | null }>(
      `select first_day::text as "firstDay", day::text, pay_date::text as "payDate", payer
       from ops.settlements where day = $1`,
      [day],
    );
    const { payDate } = period;
    const lines = await readLines(operator, day);
    const statementFolder = path.join(folder, day, 'statements');
    await writeStatements(operator, period, lines, statementFolder);

    const transfers = lines.flatMap(({ payee, paid, storeCode }) =>
      payee ? { payee, amountYen: paid, reference: referenceOf(storeCode) } : [],
    );
    const payoutFile = path.join(folder, day, `zengin-${day}.txt`);
    if (!payer || transfers.length === 0) {
      await rm(payoutFile, { force: true });
      return { payDate, lines, statementFolder };
    }

    const { clientCode } = payer;
    await writeWhole(payoutFile, [writeZengin({ clientCode, payer, payDate, transfers })]);
    return { payDate, lines, statementFolder, payoutFile };
  });
}

/** The bank quotes this when it sends a transfer back. It has room for ten digits. */
function referenceOf(storeCode: string): number {
  return /^\d{1,10}$/.test(storeCode) ? Number(storeCode) : 0;
}

async function readLines(operator: Operator, day: string): Promise<SettlementLine[]> {
  const rows = await operator.rows<{ line: SettlementLine }>(
    `select json_build_object(
       'storeId', store_id, 'storeCode', store_code, 'storeName', store_name,
       'fileName', store_code_key(store_code) || '-' || day || '.csv',
       'broughtForward', brought_forward, 'sales', sales, 'refunds', refunds, 'returned', returned,
       'paid', paid, 'carriedForward', carried_forward,
       'payee', case when returned_at is null then payee end, 'withheldBecause', withheld_because
     ) as line
     from ops.settlement_lines where day = $1 order by store_id`,
    [day],
  );
  return rows.map(({ line }) => line);
}

/** Lines and entries come in the same order of stores, so one pass over each is enough. */
async function writeStatements(
  operator: Operator,
  period: Period,
  lines: SettlementLine[],
  folder: string,
): Promise<void> {
  const entries = operator.stream<StatementEntry & { storeId: string }>(
    `select store_id as "storeId", booked_at as "bookedAt", kind, receipt_no as "receiptNo",
            amount::float8, coupon_amount::float8 as "couponAmount"
     from ops.statement_entries($1)`,
    [period.day],
  );
  let next = await entries.next();

  async function* statementOf(line: SettlementLine): AsyncGenerator<unknown[]> {
    yield* summaryRows(period, line);
    for (; !next.done && next.value.storeId === line.storeId; next = await entries.next()) {
      yield entryRow(next.value);
    }
  }

  try {
    for (const line of lines) {
      await writeWhole(path.join(folder, line.fileName), excelCsv(statementOf(line)));
    }
    if (!next.done)
      throw new Error('The ledger has entries outside the settlement: run the audit.');
  } finally {
    await entries.return(undefined);
  }
}
