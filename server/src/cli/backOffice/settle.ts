import type { Command } from 'commander';
import sumBy from 'lodash/sumBy.js';
import type { SettlementFiles } from '../../features/settlement/settlementFiles';
import { day } from './arguments';
import { asOperator } from './asOperator';

interface Options {
  date?: string;
  payDate?: string;
  out: string;
}

const yen = (amount: number): string => `¥${amount.toLocaleString('en-US')}`;

export function addSettleCommand(program: Command): void {
  program
    .command('settle')
    .description("close a Japanese day, and write the stores' statements and the payout file")
    .option('--date <day>', 'the last day to close (default: yesterday)', day)
    .option('--pay-date <day>', 'the day the bank should pay (default: the next bank day)', day)
    .option('--out <folder>', 'where to write', 'settlements')
    .action(settleDay);
}

async function settleDay({ date, payDate, out }: Options): Promise<void> {
  const { settle } = await import('../../features/settlement/settle');
  const { writeSettlementFiles } = await import('../../features/settlement/settlementFiles');

  await asOperator(async (operator) => {
    const { day, isNew } = await settle(operator, { day: date, payDate });
    console.log(
      isNew
        ? `Closed the books through ${day}.`
        : `${day} was closed before. Its files are written again: give the bank its payout only once.`,
    );
    const files = await writeSettlementFiles(operator, day, out).catch((cause: Error) => {
      const remedy = `No money is lost: run "qrpay settle --date ${day}" to write them again.`;
      throw new Error(`The files were not written (${cause.message}). ${remedy}`, { cause });
    });
    console.log(describe(files).join('\n'));
  });
}

function describe({ lines, payDate, payoutFile, statementFolder }: SettlementFiles): string[] {
  if (lines.length === 0) return ['No store had sales, refunds or money owed.'];
  const paid = lines.filter((line) => line.payee);
  const unpaid = lines.flatMap(({ storeName, storeCode, carriedForward, withheldBecause }) => {
    const store = `${storeName} (${storeCode})`;
    if (withheldBecause) {
      return `Not paid: ${store} is still owed ${yen(carriedForward)}, because ${withheldBecause}.`;
    }
    return carriedForward < 0
      ? `Carried forward: ${store} has refunded ${yen(-carriedForward)} more than it was owed.`
      : [];
  });
  return [
    `Statements: ${lines.length}, in ${statementFolder}`,
    payoutFile
      ? `Payouts: ${paid.length}, ${yen(sumBy(paid, 'paid'))} in all, on ${payDate}, in ${payoutFile}`
      : 'Payouts: none, so there is no file for the bank.',
    ...unpaid,
  ];
}
