import getPort from 'get-port';
import lodash from 'lodash';

const maxWorkers = 100;

/**
 * For a server whose address others need before it starts, or while it is down. Nothing takes the
 * port meanwhile: it is below the range that the system hands out, and each worker has its own.
 */
export async function freePort(worker = 0): Promise<string> {
  const ports = lodash.shuffle(lodash.range(20_000 + worker, 32_768, maxWorkers));
  return String(await getPort({ host: '127.0.0.1', port: ports }));
}
