import { writeFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { startQrpay } from '../support/qrpay';
import { sandboxAt } from '../support/sandbox';
import { officeAt, pay, scratchFolder, transfersIn } from './support/office';

const scratch = scratchFolder();

test('the commands work beside a running embedded sandbox, and after it has stopped', async () => {
  const settings = { DATA_DIR: scratch('data') };
  const server = await startQrpay(['sandbox'], settings);
  onTestFinished(async () => void (await server.stop()));
  const [sandbox, office] = [sandboxAt(server.url), officeAt(settings)];
  const member = await sandbox.member(50_000);
  const [{ store_code }] = await office.sql(
    'select store_code from ops.stores where active limit 1',
  );
  await pay(member.api, store_code, 1_200);
  await sandbox.advanceClock(86_400);

  // The server shares the commands' one backend, and must never be left with the operator's role.
  let isWorking = true;
  const shopping = (async () => {
    while (isWorking) await pay(member.api, (await sandbox.store()).storeCode, 1);
  })();
  writeFileSync(scratch('list.csv'), '店名\n港商店');
  const [settled] = await Promise.all([
    office.run('settle', '--out', scratch()),
    office.run('stores', 'import', scratch('list.csv')),
    office.run('report', '--out', scratch()),
    expect(office.sql('select * from pins')).rejects.toThrow('permission denied'),
  ]).finally(() => (isWorking = false));
  await shopping;

  const [payoutFile] = /\S+zengin-\S+/.exec(settled);
  expect(transfersIn(payoutFile)).toMatchObject([{ yen: 1_200 }]);
  expect(await office.run('audit')).toContain('clean');
  await server.stop();
  expect(await office.sql(`select name from ops.stores where name = '港商店'`)).toHaveLength(1);
});
