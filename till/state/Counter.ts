import { makeAutoObservable, observableRef } from 'mobx';
import type { Store, StoreTransaction } from '#contract/entities';
import type { StoreEvents } from '#contract/events';
import { timings } from '#contract/limits';
import type { Call } from '../../src/services/http';
import { createSockets } from '../../src/services/socket';
import { play } from '../browser/sound';
import { Day } from './Day';
import { Sale } from './Sale';
import { StoreAttempts } from './StoreAttempts';

/** With the socket up, only midnight changes the day unannounced. */
const quietRereadMs = 60_000;

/** One store's till at work: the sale in hand, and the day's payments kept up to date. */
export class Counter {
  readonly attempts: StoreAttempts;
  readonly sale: Sale;
  readonly today: Day;
  shownDay: Day;
  isLive = false;
  /** Sticker payments that nobody has acknowledged, newest first. */
  private arrivalIds: string[] = [];
  private readonly closing = new AbortController();

  constructor(
    readonly store: Store,
    private readonly key: string,
    private readonly call: Call,
    private readonly onRevoked: () => void,
  ) {
    this.attempts = new StoreAttempts(store.id, call, this.closing.signal, () => this.reread());
    this.sale = new Sale(this.attempts);
    this.today = this.shownDay = new Day(call, undefined, (fresh) => this.announce(fresh));
    makeAutoObservable(this, { store: false, shownDay: observableRef });
  }

  get arrivals(): StoreTransaction[] {
    return this.today.payments.filter(
      ({ id, status }) => status === 'completed' && this.arrivalIds.includes(id),
    );
  }

  open(): void {
    const closeSocket = createSockets(location.origin)<StoreEvents>({
      credential: () => this.key,
      events: { 'payments.updated': () => this.reread() },
      onConnectionChange: (isConnected) => this.setLive(isConnected),
      onUnauthenticated: this.onRevoked,
    });
    const poll = setInterval(() => this.poll(), timings.fallbackPollMs);
    const quietPoll = setInterval(() => this.reread(), quietRereadMs);
    this.closing.signal.addEventListener('abort', () => {
      closeSocket();
      clearInterval(poll);
      clearInterval(quietPoll);
    });
    void this.attempts.recover();
    this.reread();
  }

  close(): void {
    this.closing.abort();
  }

  showDay(date: string): void {
    this.shownDay = date === this.today.summary?.date ? this.today : new Day(this.call, date);
    void this.shownDay.reread();
  }

  acknowledgeArrivals(): void {
    this.arrivalIds = [];
  }

  private announce(fresh: StoreTransaction[]): void {
    const ids = fresh.filter(({ method }) => method === 'scan').map(({ id }) => id);
    if (ids.length === 0) return;
    this.arrivalIds = [...ids, ...this.arrivals.map(({ id }) => id)];
    play('paid');
  }

  private setLive(isLive: boolean): void {
    this.isLive = isLive;
    this.reread();
  }

  private poll(): void {
    if (this.today.failure === 'revoked') this.onRevoked();
    else if (!this.isLive || this.today.failure || this.shownDay.failure) this.reread();
  }

  private reread(): void {
    for (const day of new Set([this.today, this.shownDay])) void day.reread();
  }
}
