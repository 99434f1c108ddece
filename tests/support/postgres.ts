import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';
import { findPostgres } from '../../scripts/lib/programs.js';

export const postgresProgram = (name: string): string => path.join(findPostgres(), name);

/** Runs one statement on a connection of its own. */
export async function query(url: string, text: string, values?: unknown[]): Promise<any[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Makes a database beside the one at `url`, and gives its address. */
export async function createDatabase(url: string, template = 'template0'): Promise<string> {
  const name = `db_${randomUUID().replaceAll('-', '')}`;
  await query(url, `create database ${name} template ${template}`);
  return Object.assign(new URL(url), { pathname: name }).href;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

export interface Cluster {
  url: string;
  /** Ends every process at once, with no checkpoint, and starts again through crash recovery. */
  crashAndRestart(): Promise<void>;
  stop(): Promise<void>;
}

/** A throw-away cluster with durable commits, reached only through a private Unix socket. */
export async function startCluster(settings: Record<string, string> = {}): Promise<Cluster> {
  const folder = mkdtempSync(path.join(tmpdir(), 'qrpay-pg-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const [data, log] = [path.join(folder, 'data'), path.join(folder, 'log')];
  const options = { ...user, cwd: folder };
  const url = `postgresql://postgres@localhost/postgres?host=${encodeURIComponent(folder)}`;

  const initdb = ['-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '-N'];
  execFileSync(postgresProgram('initdb'), initdb, options);

  const flags = Object.entries({
    listen_addresses: '',
    unix_socket_directories: folder,
    max_connections: '400',
    ...settings,
  }).map(([name, value]) => `--${name}=${value}`);

  async function start() {
    const server = spawn(postgresProgram('postgres'), ['-D', data, ...flags], {
      ...options,
      stdio: ['ignore', 'ignore', openSync(log, 'a')],
    });
    while (!(await query(url, 'select').catch(() => undefined))) {
      if (server.exitCode !== null) throw new Error(readFileSync(log, 'utf8'));
      await setTimeout(50);
    }
    return server;
  }

  let server = await start();
  const halt = () => server.kill('SIGQUIT') && once(server, 'exit');
  process.once('exit', halt);

  return {
    url,
    async crashAndRestart() {
      await halt();
      server = await start();
    },
    async stop() {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
