import { Database } from '../db/database';
import { postgresAt } from '../db/locate';
import { migrate, readStamp, requireMode } from '../db/migrate';
import { createMessageSender } from '../gateways/messages';
import { startServer } from '../server';
import { liveSettings, readSettings } from '../settings';
import { stopOnSignal } from './stopOnSignal';

/** Real money needs commits that survive a power cut, which the embedded database's do not. */
async function onDurableDatabase(url: string, job: (db: Database) => Promise<void>): Promise<void> {
  const db = new Database(url);
  try {
    for (const setting of ['fsync', 'synchronous_commit']) {
      if ((await db.call<string>('current_setting', setting)) === 'off') {
        throw new Error(`The database has ${setting} off, so it could lose a payment in a crash.`);
      }
    }
    await job(db);
  } finally {
    await db.close();
  }
}

export async function migrateLive(): Promise<void> {
  const { DATABASE_URL } = readSettings(liveSettings.pick({ DATABASE_URL: true }));
  await onDurableDatabase(DATABASE_URL, (db) => migrate(db, 'live'));
  console.log('The database is up to date.');
}

export async function serveLive(): Promise<void> {
  const settings = readSettings(liveSettings);
  await onDurableDatabase(settings.DATABASE_URL, async (db) => {
    const stamp = await readStamp(db);
    requireMode(stamp, 'live');
    if (!stamp?.isCurrent)
      throw new Error('The database is not at this version. Run "qrpay migrate".');
  });

  const host = postgresAt(settings.DATABASE_URL);
  const server = await startServer(settings, host, {
    mode: 'live',
    sendMessage: () => createMessageSender(settings),
    gateway: () => ({ url: settings.GATEWAY_URL, secret: settings.GATEWAY_SECRET }),
  });
  stopOnSignal(() => server.stop().then(() => host.stop()));
  console.log(JSON.stringify({ level: 30, time: Date.now(), msg: 'ready', url: server.url }));
}
