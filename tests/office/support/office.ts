import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { moneyRoutes } from '#contract/routes/money';
import type { Api } from '../../support/api';
import { runQrpay, type Settings } from '../../support/qrpay';

/** Names files in a folder that is removed after the test file. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'qrpay-office-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return (...names: string[]) => path.join(folder, ...names);
}

export type Office = ReturnType<typeof officeAt>;

/** The qrpay commands, as an operator with these settings types them. */
export function officeAt(settings: Settings) {
  const attempt = (...args: string[]) => runQrpay(args, settings);

  async function run(...args: string[]) {
    const { status, stdout, stderr } = await attempt(...args);
    if (status !== 0) throw new Error(stdout + stderr);
    return stdout;
  }

  const sql = async (statement: string): Promise<any[]> =>
    JSON.parse(await run('sql', statement, '--format', 'json'));

  return { attempt, run, sql };
}

export async function pay(api: Api, storeCode: string, amount: number, couponAmount = 0) {
  const body = { clientTxId: randomUUID(), storeCode, amount, couponAmount };
  return (await api.ok(moneyRoutes.pay, { body })).transaction;
}

export function buyCoupons(api: Api, offerId: string, quantity: number) {
  return api.ok(moneyRoutes.buyCoupons, { body: { clientTxId: randomUUID(), offerId, quantity } });
}

/** The transfers of a Zengin file, read by the positions that the banks publish. */
export function transfersIn(file: string) {
  const records = new TextDecoder('shift_jis').decode(readFileSync(file)).split('\r\n');
  return records
    .filter((record) => record.startsWith('2'))
    .map((record) => ({
      account: `${record.slice(1, 5)}-${record.slice(20, 23)}-${record.slice(43, 50)}`,
      holder: record.slice(50, 80).trim(),
      yen: Number(record.slice(80, 90)),
    }));
}

/** A PNG of one pixel. */
export const photo = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==',
  'base64',
);
