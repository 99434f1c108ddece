import pg from 'pg';
import type { Sandbox } from '../../support/sandbox';

/** Does `work` while a database console has run a statement, and has not yet ended its transaction. */
export async function whileUncommitted<Result>(
  { databaseUrl }: Sandbox,
  statement: { text: string; values: unknown[]; end: 'commit' | 'rollback' },
  work: () => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query('begin');
    await client.query(statement.text, statement.values);
    const result = await work();
    await client.query(statement.end);
    return result;
  } finally {
    await client.end();
  }
}

export const whileLocked = <Result>(
  sandbox: Sandbox,
  members: { user: { id: string } }[],
  work: () => Promise<Result>,
) =>
  whileUncommitted(
    sandbox,
    {
      text: 'select from wallets where member_id = any ($1) for update',
      values: [members.map(({ user }) => user.id)],
      end: 'rollback',
    },
    work,
  );

/** How many of the database's connections stand waiting for a locked row. */
export async function connectionsWaiting(sandbox: Sandbox): Promise<number> {
  const waiting = await sandbox.sql(`
    select from pg_stat_activity
    where datname = current_database() and wait_event in ('transactionid', 'tuple')
  `);
  return waiting.length;
}
