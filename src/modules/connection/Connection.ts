import { makeAutoObservable } from 'mobx';
import { accountRoutes } from '#contract/routes/account';
import { ServerClock } from '../../services/clock';
import { watchForeground } from '../../services/foreground';
import type { Call, Reply } from '../../services/http';
import { watchNetwork } from '../../services/network';

const probeTimeoutMs = 5_000;
const probeAgainMs = 2_000;

/**
 * Whether our server can be reached. Only the server's answer or silence decides: the phone's own
 * view of its network is often wrong, so it is just a reason to check.
 */
export class Connection {
  isOnline = true;
  isForeground = true;
  readonly clock = new ServerClock();
  private answers = 0;
  private isWatching = false;
  private nextProbe: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor(private readonly http: Call) {
    makeAutoObservable<this, 'http'>(this, { http: false, call: false });
  }

  readonly call: Call = async (route, request) => {
    const reply = await this.http(route, request);
    if (!this.takeAnswer(reply) && this.isOnline) void this.check();
    return reply;
  };

  watch(serverUrl: string): () => void {
    this.isWatching = true;
    const stops = [
      watchNetwork(serverUrl + accountRoutes.health.path, () => void this.check()),
      watchForeground((isForeground) => this.setForeground(isForeground)),
    ];
    return () => {
      for (const stop of stops) stop();
      this.stopProbing();
    };
  }

  /** Also sets the clock. */
  async check(): Promise<void> {
    const answersBefore = this.answers;
    const reply = await this.http(accountRoutes.health, { timeoutMs: probeTimeoutMs });
    if (!this.takeAnswer(reply) && this.answers === answersBefore) this.goOffline();
  }

  private takeAnswer(reply: Reply<unknown>): boolean {
    if (reply.kind !== 'ok' && reply.kind !== 'refused') return false;
    const { serverTime } = ((reply.kind === 'ok' && reply.answer) || {}) as { serverTime?: string };
    if (serverTime !== undefined) this.clock.set(serverTime);
    this.answers += 1;
    this.isOnline = true;
    clearTimeout(this.nextProbe);
    return true;
  }

  private goOffline(): void {
    this.isOnline = false;
    clearTimeout(this.nextProbe);
    if (!this.isWatching || !this.isForeground) return;
    this.nextProbe = setTimeout(() => void this.check(), probeAgainMs);
  }

  private setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    if (isForeground) void this.check();
  }

  private stopProbing(): void {
    this.isWatching = false;
    clearTimeout(this.nextProbe);
  }
}
