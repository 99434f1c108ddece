import { makeAutoObservable, observableRef } from 'mobx';
import { storeKeyPrefix } from '#contract/fields';
import { merchantRoutes } from '#contract/routes/merchant';
import { createHttp, isRefusal } from '../../src/services/http';
import { openKeychain } from '../../src/services/keychain';
import { Counter } from './Counter';

export type KeyProblem = 'malformed' | 'unknown' | 'revoked' | 'cannot_save';

type Connection =
  | { state: 'connecting' }
  | { state: 'needs_key'; problem?: KeyProblem }
  | { state: 'unreachable'; key: string }
  /** A link brought another key. Whoever made the link would get this till's takings. */
  | { state: 'offered'; key: string }
  | { state: 'open'; counter: Counter };

const savedKey = openKeychain('till');
/** Only a page of our own can frame the till, so its link needs no second thought. */
const isFramed = window.parent !== window;
const keyPattern = new RegExp(`^${storeKeyPrefix}[\\w-]+$`);

/** Which store this browser is the till of. */
export class Till {
  connection: Connection = { state: 'connecting' };

  constructor() {
    makeAutoObservable(this, { connection: observableRef });
  }

  async start(keyInAddress: string | null): Promise<void> {
    const saved = await savedKey.read().catch(() => null);
    const key = keyInAddress ?? saved;
    if (key === null) this.become({ state: 'needs_key' });
    else if (saved !== null && key !== saved && !isFramed) this.become({ state: 'offered', key });
    else await this.connect(key);
  }

  async connect(pasted: string): Promise<void> {
    // People paste the whole link, or a key that a mail program broke over two lines.
    const key = pasted.normalize('NFKC').replace(/\s/g, '').split('#key=').at(-1)!;
    if (!keyPattern.test(key)) return this.become({ state: 'needs_key', problem: 'malformed' });

    const connecting: Connection = { state: 'connecting' };
    this.become(connecting);
    const next = await this.open(key);
    if (this.connection === connecting) this.become(next);
  }

  async disconnect(): Promise<void> {
    await savedKey.clear();
    this.become({ state: 'needs_key' });
  }

  private async open(key: string): Promise<Connection> {
    const call = createHttp(location.origin, () => key);
    const reply = await call(merchantRoutes.store, {});
    if (isRefusal(reply, 'UNAUTHENTICATED')) return { state: 'needs_key', problem: 'unknown' };
    if (reply.kind !== 'ok') return { state: 'unreachable', key };
    try {
      await savedKey.write(key);
    } catch {
      return { state: 'needs_key', problem: 'cannot_save' };
    }
    const onRevoked = (): void => this.become({ state: 'needs_key', problem: 'revoked' });
    return { state: 'open', counter: new Counter(reply.answer.store, key, call, onRevoked) };
  }

  private become(connection: Connection): void {
    if (this.connection.state === 'open') this.connection.counter.close();
    this.connection = connection;
    if (connection.state === 'open') connection.counter.open();
  }
}
