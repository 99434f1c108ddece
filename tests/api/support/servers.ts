import { afterAll, expect } from 'vitest';
import { Api } from '../../support/api';
import { createDatabase } from '../../support/postgres';
import type { Settings } from '../../support/qrpay';
import { startSandbox, type Sandbox } from '../../support/sandbox';
import type { Caller } from './actions';

export async function auditAndStop(sandbox: Pick<Sandbox, 'audit' | 'stop'>) {
  const audit = await sandbox.audit().finally(() => sandbox.stop());
  expect(audit).toEqual({ ok: true, problems: [] });
}

/** A sandbox for one test file, which fails unless it leaves the books in order. */
export async function serve(settings: Settings = {}) {
  const sandbox = await startSandbox(settings);
  afterAll(() => auditAndStop(sandbox));
  return sandbox;
}

/** The same member or store, calling this process. */
export const at = <C extends Caller>({ url }: { url: string }, caller: C): C => ({
  ...caller,
  api: new Api(url, caller.api.token),
});

/**
 * Two processes on one database. A single process sends a member's calls one at a time, which
 * would hide a missing lock.
 */
export async function serveTwice(otherSettings: Settings = {}) {
  const { TEST_CLUSTER_URL = '', TEST_SANDBOX_TEMPLATE } = process.env;
  const DATABASE_URL = await createDatabase(TEST_CLUSTER_URL, TEST_SANDBOX_TEMPLATE);
  const [sandbox, other] = await Promise.all([
    serve({ DATABASE_URL }),
    startSandbox({ ...otherSettings, DATABASE_URL }),
  ]);
  afterAll(() => other.stop());
  await sandbox.endDay();
  const via = <C extends Caller>(turn: number, caller: C) =>
    at<C>([sandbox, other][turn % 2] as Sandbox, caller);
  return { sandbox, other, via };
}
