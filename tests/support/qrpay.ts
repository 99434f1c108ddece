import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const command = fileURLToPath(new URL('../../dist/server/qrpay.js', import.meta.url));

export type Settings = Record<string, string | undefined>;

/** Only the given settings reach the command: never those of whoever runs the tests. */
function spawnQrpay(args: string[], settings: Settings) {
  const { PATH, HOME, TMPDIR } = process.env;
  const child = spawn(process.execPath, [command, ...args], {
    env: { PATH, HOME, TMPDIR, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream].setEncoding('utf8').on('data', (text) => (printed[stream] += text));
  }
  const killOnExit = () => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  const ended = once(child, 'close').then(([status]) => {
    process.off('exit', killOnExit);
    return { status: status as number | null, ...printed };
  });
  return { child, printed, ended };
}

/** Runs a command to its end. */
export const runQrpay = (args: string[], settings: Settings) => spawnQrpay(args, settings).ended;

export type ServerProcess = Awaited<ReturnType<typeof startQrpay>>;

/** Starts a command that serves, on a free port unless PORT is given, and waits for its address. */
export async function startQrpay(args: string[], settings: Settings) {
  const { child, printed, ended } = spawnQrpay(args, { PORT: '0', ...settings });
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, address] = /ready.*(http:\/\/[\w.:/-]+)/.exec(printed.stdout) ?? [];
      if (address) resolve(address);
    });
    void ended.then(({ stdout, stderr }) => reject(new Error(stdout + stderr)));
  });

  return {
    url,
    pid: child.pid as number,
    output: () => printed.stdout + printed.stderr,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
