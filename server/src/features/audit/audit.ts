import type { Database } from '../../db/database';
import type { StatementPage } from '../../gateways/bankProtocol';

type ReadStatement = (after: string | null) => Promise<StatementPage>;

/** Names every difference in the books, and between them and the bank's. Safe beside a server. */
export async function audit(db: Database, readStatement: ReadStatement): Promise<string[]> {
  const problems: string[][] = [];
  for (const check of ['audit_ledger', 'audit_records', 'audit_payouts']) {
    problems.push(await db.list(check));
  }

  const startedAt = await db.call<Date>('clock_timestamp');
  let after: string | null = null;
  do {
    const { lines, hasMore } = await readStatement(after);
    const through = (hasMore ? lines.at(-1)?.id : null) ?? null;
    problems.push(
      await db.list('reconcile_statement', JSON.stringify(lines), after, through, startedAt),
    );
    after = through;
  } while (after);

  return problems.flat();
}
