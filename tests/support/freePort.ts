import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

/**
 * For a server whose address others need before it starts, or while it is down. It is below the
 * range that the system hands out, so that no other server is given it meanwhile.
 */
export async function freePort(): Promise<string> {
  return String(
    await getPort({ host: '127.0.0.1', port: portNumbers(randomInt(20_000, 32_000), 32_767) }),
  );
}
