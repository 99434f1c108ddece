import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { startCluster } from '../support/postgres';
import { startQrpay, type ServerProcess, type Settings } from '../support/qrpay';
import { sandboxAt } from '../support/sandbox';
import type { Dice } from './dice';
import { startFaultProxy, type FaultProxy } from './faultProxy';
import { Tally } from './tally';

/** Undone last first, however the run ends. */
export type CleanUps = (() => Promise<unknown>)[];

export interface Deployment {
  servers: Servers;
  /** By what they stand between. Clients go through the first. */
  proxies: Record<string, FaultProxy>;
  /** The nth blow. Resolves once everything is up again. */
  strike(n: number): Promise<void>;
  /** One spell of trouble at the bank, which then works again. */
  upsetBank(): Promise<void>;
}

const killsPerCrash = 10;

/** A process that had ended already is a failure, and its last words say why. */
async function kill(child: ServerProcess): Promise<void> {
  const { status, stdout, stderr } = await child.stop('SIGKILL');
  if (status === null) return;
  throw new Error(
    `The process at ${child.url} ended by itself:\n${(stdout + stderr).slice(-4_000)}`,
  );
}

class Servers {
  readonly blows = new Tally();
  private readonly running = new Set<ServerProcess>();

  constructor(cleanUps: CleanUps) {
    cleanUps.push(() => Promise.all([...this.running].map(kill)));
  }

  readonly urls = (): string[] => [...this.running].map(({ url }) => url);

  async start(settings: Settings): Promise<void> {
    this.running.add(await startQrpay(['sandbox'], { ACCESS_TOKEN_SECONDS: '86400', ...settings }));
  }

  async killOldest(): Promise<void> {
    const [server] = this.running;
    this.running.delete(server);
    await kill(server);
    this.blows.add('servers killed');
  }
}

async function proxyTo(targets: () => string[], dice: Dice, cleanUps: CleanUps) {
  const proxy = await startFaultProxy(dice, targets);
  cleanUps.push(proxy.stop);
  return proxy;
}

/** Two servers and the bank, each a process of its own, on one PostgreSQL. */
export async function deployOnPostgres(dice: Dice, cleanUps: CleanUps): Promise<Deployment> {
  const cluster = await startCluster();
  cleanUps.push(cluster.stop);

  const servers = new Servers(cleanUps);
  const bankUrls: string[] = [];
  const clients = await proxyTo(servers.urls, dice.for('clients'), cleanUps);
  const instructions = await proxyTo(() => bankUrls, dice.for('instructions'), cleanUps);
  const callbacks = await proxyTo(servers.urls, dice.for('callbacks'), cleanUps);

  const shared = { DATABASE_URL: cluster.url, GATEWAY_SECRET: randomBytes(32).toString('hex') };
  const settings = { ...shared, GATEWAY_URL: `${instructions.url}/sandbox/gateway` };
  await servers.start(settings);
  await servers.start(settings);
  const bankProcess = await startQrpay(['sandbox-bank'], { ...shared, WALLET_URL: callbacks.url });
  cleanUps.push(() => kill(bankProcess));
  bankUrls.push(new URL(bankProcess.url).origin);

  const bankDice = dice.for('bank');
  const setBank = (mode: 'ok' | 'hold' | 'refuse') =>
    insist(() => sandboxAt(bankUrls[0]).setBank(mode));

  return {
    servers,
    proxies: { clients, 'to the bank': instructions, 'from the bank': callbacks },

    async strike(n) {
      if (n % killsPerCrash === killsPerCrash / 2) {
        await cluster.crashAndRestart();
        servers.blows.add('PostgreSQL crashes');
        // The servers must come back by themselves, not by being replaced.
        await Promise.all(servers.urls().map((url) => insist(() => sandboxAt(url).store())));
      }
      await servers.killOldest();
      await servers.start(settings);
    },

    async upsetBank() {
      const spellMs = bankDice.between(200, 2_000);
      const trouble = bankDice.pick(['stall', 'hold', 'refuse'] as const);
      servers.blows.add(`bank spells of ${trouble}`);
      if (trouble === 'stall') instructions.stall(spellMs);
      else await setBank(trouble);
      await setTimeout(spellMs);
      await setBank('ok');
    },
  };
}

/** One server with its embedded database and its own sandbox bank. */
export async function deployEmbedded(dice: Dice, cleanUps: CleanUps): Promise<Deployment> {
  const folder = await mkdtemp(path.join(tmpdir(), 'qrpay-soak-'));
  cleanUps.push(() => rm(folder, { recursive: true, force: true }));

  const servers = new Servers(cleanUps);
  const clients = await proxyTo(servers.urls, dice.for('clients'), cleanUps);
  // A killed server leaves its socket in TMPDIR.
  const settings = { DATA_DIR: path.join(folder, 'data'), TMPDIR: folder };
  await servers.start(settings);

  return {
    servers,
    proxies: { clients },
    async strike() {
      await servers.killOldest();
      await servers.start(settings);
    },
    upsetBank: async () => {},
  };
}

/** Tries for half a minute, for a call that may meet a database in recovery. */
async function insist(call: () => Promise<unknown>, triesLeft = 300): Promise<void> {
  try {
    await call();
  } catch (error) {
    if (triesLeft === 0) throw error;
    await setTimeout(100);
    await insist(call, triesLeft - 1);
  }
}
