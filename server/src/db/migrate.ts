import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import snakeCase from 'lodash/snakeCase.js';
import { limits } from '#contract/limits';
import { sqlRoot } from '../paths';
import type { Mode } from '../settings';
import type { Database } from './database';

export interface Stamp {
  mode: Mode;
  isCurrent: boolean;
}

/** The SQL files at or below a place in server/sql, in the order of their names. */
export function readSql(place: string): { name: string; text: string }[] {
  return readdirSync(sqlRoot, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.sql') && [file, file.split(path.sep)[0]].includes(place))
    .sort()
    .map((file) => ({
      name: path.basename(file, '.sql'),
      text: readFileSync(path.join(sqlRoot, file), 'utf8'),
    }));
}

const limitFunctions = [
  'create schema if not exists limits;',
  ...Object.entries(limits).map(
    ([name, value]) =>
      `create or replace function limits.${snakeCase(name)}() returns integer
       language sql immutable return ${value};`,
  ),
].join('\n');

/** Everything that is replaced in place, so that each has its current text in one file. */
function replaceableSql(mode: Mode): string[] {
  const sandboxOnly = mode === 'sandbox' ? ['sandbox-bank.sql', 'sandbox'] : [];
  return ['functions', 'views', ...sandboxOnly, 'grants.sql']
    .flatMap(readSql)
    .map((file) => file.text);
}

function sqlDigest(mode: Mode): string {
  const everything = [limitFunctions, readSql('migrations'), replaceableSql(mode)];
  return createHash('sha256').update(JSON.stringify(everything)).digest('hex');
}

/** Undefined for a database that has never been migrated. */
export async function readStamp(db: Database): Promise<Stamp | undefined> {
  if (!(await db.call<string | null>('to_regclass', 'public.region'))) return undefined;
  const [region] = await db.query(
    sql<{ mode: Mode; digest: string }>`select mode, sql_digest as digest from region`,
  );
  return region && { mode: region.mode, isCurrent: region.digest === sqlDigest(region.mode) };
}

export function requireMode(stamp: Stamp | undefined, mode: Mode): void {
  if (stamp && stamp.mode !== mode) {
    throw new Error(
      `This database was made for ${stamp.mode} mode, and ${mode} mode will not touch it.`,
    );
  }
}

/** Brings the database up to date, stamping a new one with the mode. */
export async function migrate(db: Database, mode: Mode): Promise<void> {
  // Several processes may start at once. Closing this connection releases the lock.
  const lockHolder = await db.pool.connect();
  try {
    await lockHolder.query(`select pg_advisory_lock(hashtext('qrpay'), hashtext('migrate'))`);
    const stamp = await readStamp(db);
    requireMode(stamp, mode);
    if (stamp?.isCurrent) return;

    if ((await db.call<string>('current_setting', 'server_encoding')) !== 'UTF8') {
      throw new Error("The database must be made with ENCODING 'UTF8'.");
    }
    await runMigrations({
      pgPool: db.pool,
      noPreparedStatements: true,
      logger: new Logger(() => () => undefined),
    });
    await db.query(sql.raw(limitFunctions));
    await migrateTables(db);
    await replaceFunctions(db, mode);
  } finally {
    lockHolder.release(true);
  }
}

async function migrateTables(db: Database): Promise<void> {
  const migrations = readSql('migrations').map(({ name, text }): [string, Migration] => [
    name,
    { up: async (kysely) => void (await sql.raw(text).execute(kysely)) },
  ]);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(migrations)) };
  const { error } = await new Migrator({ db: db.kysely, provider }).migrateToLatest();
  if (error instanceof Error) throw error;
}

async function replaceFunctions(db: Database, mode: Mode): Promise<void> {
  await db.kysely.transaction().execute(async (transaction) => {
    // Functions may then call each other, and use the views, whatever the order of their files.
    await sql`set local check_function_bodies = off`.execute(transaction);
    for (const text of replaceableSql(mode)) await sql.raw(text).execute(transaction);
    await sql`
      insert into region (mode, sql_digest) values (${mode}, ${sqlDigest(mode)})
      on conflict (is_only_row) do update set sql_digest = excluded.sql_digest
    `.execute(transaction);
  });
}
