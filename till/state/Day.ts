import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import type { StoreTransaction } from '#contract/entities';
import { merchantRoutes } from '#contract/routes/merchant';
import type { RouteAnswer } from '#contract/routes/route';
import { isRefusal, type Call, type Reply } from '../../src/services/http';

type Summary = RouteAnswer<typeof merchantRoutes.payments>;

/** One day's payments, as many pages as were asked for. Without a date, it follows today. */
export class Day {
  summary: Summary | undefined = undefined;
  failure: 'unreachable' | 'revoked' | undefined = undefined;
  private pageCount = 1;
  private reading: 'idle' | 'busy' | 'outdated' = 'idle';

  constructor(
    private readonly call: Call,
    readonly date?: string,
    private readonly onFreshPayments?: (fresh: StoreTransaction[]) => void,
  ) {
    makeAutoObservable(this, { summary: observableRef });
  }

  get payments(): StoreTransaction[] {
    return this.summary?.items ?? [];
  }

  showMore(): void {
    this.pageCount += 1;
    void this.reread();
  }

  /** Reads never overlap, so an older answer cannot replace a newer one. */
  async reread(): Promise<void> {
    if (this.reading !== 'idle') {
      this.reading = 'outdated';
      return;
    }
    this.reading = 'busy';
    const reply = await this.readPages();
    runInAction(() => {
      if (reply.kind === 'ok') this.accept(reply.answer);
      else this.failure = isRefusal(reply, 'UNAUTHENTICATED') ? 'revoked' : 'unreachable';
      const isOutdated = this.reading === 'outdated';
      this.reading = 'idle';
      if (isOutdated) void this.reread();
    });
  }

  private async readPages(): Promise<Reply<Summary>> {
    const items: StoreTransaction[] = [];
    let query: { date?: string; cursor?: string } = { date: this.date };
    for (let page = 1; ; page++) {
      const reply = await this.call(merchantRoutes.payments, { query });
      if (reply.kind !== 'ok') return reply;
      const { date, nextCursor } = reply.answer;
      items.push(...reply.answer.items);
      if (nextCursor === null || page >= this.pageCount) {
        return { kind: 'ok', answer: { ...reply.answer, items } };
      }
      query = { date, cursor: nextCursor };
    }
  }

  private accept(summary: Summary): void {
    if (this.summary) this.onFreshPayments?.(freshPayments(this.summary, summary));
    this.summary = summary;
    this.failure = undefined;
  }
}

/** Those not seen before, leaving out the older ones that a further page brought. */
function freshPayments(before: Summary, after: Summary): StoreTransaction[] {
  const seen = new Set(before.items.map(({ id }) => id));
  const pageEnd = after.items.findIndex(({ id }) => id === before.nextCursor);
  return after.items.slice(0, pageEnd < 0 ? undefined : pageEnd).filter(({ id }) => !seen.has(id));
}
