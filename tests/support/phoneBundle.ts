import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const phonePlatforms = ['ios', 'android'] as const;

export interface PhoneBundle {
  /** Undefined where there is no compiler. */
  bytecodeBytes?: number;
  code: string;
  /** The bundled files, relative to the project. */
  sources: string[];
}

export const bundledServerUrl = 'https://wallet.example';

const run = promisify(execFile);
const root = path.resolve(import.meta.dirname, '../..');
const hermesc = path.join(
  root,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

/** Hermes ships no compiler for Linux on Arm. */
export const hasHermesc = process.platform === 'darwin' || process.arch === 'x64';

export async function runReactNative(...args: string[]): Promise<string> {
  const { stdout } = await run(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    cwd: root,
    env: { ...process.env, NODE_ENV: 'production', QRPAY_SERVER_URL: bundledServerUrl },
  });
  return stdout;
}

/** Bundles and compiles the app with the options that a release build uses. */
export async function bundleForPhone(
  platform: (typeof phonePlatforms)[number],
): Promise<PhoneBundle> {
  const folder = await mkdtemp(path.join(tmpdir(), 'qrpay-bundle-'));
  const script = path.join(folder, 'app.js');
  const sourceMap = path.join(folder, 'app.map');
  const bytecode = path.join(folder, 'app.hbc');
  try {
    await runReactNative(
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${script}`,
      `--sourcemap-output=${sourceMap}`,
    );
    if (hasHermesc)
      await run(hermesc, [
        '-emit-binary',
        '-O',
        '-w',
        '-output-source-map',
        '-out',
        bytecode,
        script,
      ]);
    const { sources } = JSON.parse(await readFile(sourceMap, 'utf8')) as { sources: string[] };
    return {
      bytecodeBytes: hasHermesc ? (await stat(bytecode)).size : undefined,
      code: await readFile(script, 'utf8'),
      sources: sources.map((source) => path.relative(root, source)),
    };
  } finally {
    await rm(folder, { recursive: true });
  }
}
