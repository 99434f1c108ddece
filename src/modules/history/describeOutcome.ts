import type { Transaction } from '#contract/entities';
import type { Texts } from '../texts';

interface OutcomeSummary {
  state: 'waiting' | 'done' | 'undone';
  title: string;
  body?: string;
}

/** A transaction as news: what has just happened, and where the money is. */
export function describeOutcome(
  { type, status }: Transaction,
  { general, result }: Texts,
): OutcomeSummary {
  switch (status) {
    case 'pending':
      return { state: 'waiting', title: general.processing, body: result.pending };
    case 'completed':
      return { state: 'done', title: result.completed[type ?? 'payment'] };
    case 'failed':
      return { state: 'undone', ...result.chargeRefused };
    case 'reversed':
      return { state: 'undone', ...(type === 'return' ? result.returnRefused : result.refunded) };
  }
}
