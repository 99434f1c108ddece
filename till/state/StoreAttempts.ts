import { makeAutoObservable, observableRef } from 'mobx';
import type { StoreTransaction } from '#contract/entities';
import type { RecordedRefusal } from '#contract/errors';
import { merchantRoutes, type StoreOutcome } from '#contract/routes/merchant';
import type { Call, Reply } from '../../src/services/http';
import {
  findOutcome,
  sendAndSettle,
  type Inquiry,
  type Settlement,
} from '../../src/services/settle';
import { storage } from '../../src/services/storage';
import { play } from '../browser/sound';

/** What is saved before sending. It holds no pay code, because nothing is ever sent twice. */
interface Request {
  kind: 'payment' | 'refund';
  clientTxId: string;
  amount: number;
}

export type Attempt = Request &
  (
    | { state: 'sending' | 'checking' }
    | { state: 'answered'; transaction: StoreTransaction }
    | { state: 'refused'; refusal: RecordedRefusal }
    | { state: 'unsaved' }
  );

/** Sends a store's payments and refunds one at a time, and finds out what became of each. */
export class StoreAttempts {
  current: Attempt | undefined = undefined;
  /** Left unknown by an earlier visit. Each till tab in a browser can leave one. */
  private readonly leftOver: Request[] = [];

  constructor(
    private readonly storeId: string,
    private readonly call: Call,
    private readonly closed: AbortSignal,
    private readonly onSettled: () => void,
  ) {
    makeAutoObservable<this, 'leftOver'>(this, { current: observableRef, leftOver: false });
  }

  redeem(token: string, amount: number): Promise<void> {
    return this.run('payment', amount, (clientTxId) =>
      this.call(merchantRoutes.redeem, { body: { clientTxId, token, amount } }),
    );
  }

  refund({ id: transactionId, amount }: StoreTransaction): Promise<void> {
    return this.run('refund', amount, (clientTxId) =>
      this.call(merchantRoutes.refund, { body: { clientTxId, transactionId } }),
    );
  }

  async recover(): Promise<void> {
    this.leftOver.push(...(await this.saved()));
    await this.resumeLeftOver();
  }

  dismiss(): void {
    if (this.current?.state === 'sending' || this.current?.state === 'checking') return;
    this.current = undefined;
    void this.resumeLeftOver();
  }

  private async resumeLeftOver(): Promise<void> {
    const request = !this.current && this.leftOver.shift();
    if (!request) return;
    this.show({ ...request, state: 'checking' });
    await this.conclude(request, await findOutcome(this.inquiryAbout(request)));
  }

  private async run(
    kind: Request['kind'],
    amount: number,
    send: (clientTxId: string) => Promise<Reply<StoreOutcome>>,
  ): Promise<void> {
    if (this.current) return;
    const request = { kind, amount, clientTxId: crypto.randomUUID() };
    this.show({ ...request, state: 'sending' });
    try {
      await this.updateSaved((saved) => [...saved, request]);
    } catch {
      return this.show({ ...request, state: 'unsaved' });
    }
    const settlement = await sendAndSettle(
      () => send(request.clientTxId),
      this.inquiryAbout(request),
      () => this.show({ ...request, state: 'checking' }),
    );
    await this.conclude(request, settlement);
  }

  private async conclude(request: Request, settlement: Settlement<StoreOutcome>): Promise<void> {
    this.onSettled();
    if (settlement.kind === 'interrupted' || this.closed.aborted) return;
    const attempt = outcomeOf(request, settlement);
    // If this fails, the next visit only looks the same outcome up again.
    await this.updateSaved((saved) =>
      saved.filter(({ clientTxId }) => clientTxId !== request.clientTxId),
    ).catch(console.warn);
    this.show(attempt);
    if (attempt.state !== 'answered') play('refused');
    else play(attempt.transaction.status === 'reversed' ? 'refunded' : 'paid');
  }

  private inquiryAbout({ clientTxId }: Request): Inquiry<StoreOutcome> {
    const params = { clientTxId };
    return {
      lookUp: () => this.call(merchantRoutes.request, { params }),
      abandon: () => this.call(merchantRoutes.abandon, { params }),
      signal: this.closed,
    };
  }

  private show(attempt: Attempt): void {
    this.current = attempt;
  }

  private get storageKey(): string {
    return `till.attempts.${this.storeId}`;
  }

  private async saved(): Promise<Request[]> {
    return (await storage.read<Request[]>(this.storageKey)) ?? [];
  }

  private async updateSaved(change: (saved: Request[]) => Request[]): Promise<void> {
    await navigator.locks.request(this.storageKey, async () =>
      storage.write(this.storageKey, change(await this.saved())),
    );
  }
}

function outcomeOf(
  request: Request,
  settlement: Exclude<Settlement<StoreOutcome>, { kind: 'interrupted' }>,
): Attempt {
  if (settlement.kind === 'refused') {
    return { ...request, state: 'refused', refusal: settlement.refusal };
  }
  const { transaction } = settlement.answer;
  return transaction.refusal
    ? { ...request, state: 'refused', refusal: transaction.refusal }
    : { ...request, state: 'answered', transaction };
}
