import { Kysely, PostgresDialect, sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import type { RecordedRefusal } from '#contract/errors';
import { Refused } from '../refusal';

const refusalErrorCode = 'QR001';

/** The rules live in SQL functions, so nearly every query is a call to one. */
export class Database {
  readonly pool: pg.Pool;
  readonly kysely: Kysely<unknown>;

  constructor(url: string, options: pg.PoolConfig = {}) {
    this.pool = new pg.Pool({ connectionString: url, ...options });
    // A lost connection fails the query that was using it, and the pool makes a new one.
    const ignore = (): void => undefined;
    this.pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
    this.kysely = new Kysely({ dialect: new PostgresDialect({ pool: this.pool }) });
  }

  /** Runs a statement. What SQL's refuse() raised is thrown as Refused. */
  async query<Row>(statement: RawBuilder<Row>): Promise<Row[]> {
    try {
      return (await statement.execute(this.kysely)).rows;
    } catch (error) {
      if (!(error instanceof pg.DatabaseError) || error.code !== refusalErrorCode) throw error;
      throw new Refused(JSON.parse(error.detail ?? '') as RecordedRefusal, error.message);
    }
  }

  /** Calls a function that gives a set of values. */
  async list<Value>(name: string, ...args: unknown[]): Promise<Value[]> {
    const rows = await this.query(
      sql<{ value: Value }>`select ${sql.ref(name)}(${sql.join(args)}) as value`,
    );
    return rows.map((row) => row.value);
  }

  /** Calls a function that gives one value. */
  async call<Value = void>(name: string, ...args: unknown[]): Promise<Value> {
    return (await this.list<Value>(name, ...args))[0] as Value;
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
