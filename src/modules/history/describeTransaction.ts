import type { Transaction, TransactionType } from '#contract/entities';
import type { Texts } from '../texts';

interface TransactionSummary {
  type: TransactionType;
  /** The store, person or coupon; failing that, the type in words. */
  title: string;
  typeName: string;
  sign: '+' | '−' | '';
  statusName: string;
  /** Refused by the bank or refunded: the money is where it was before. */
  isUndone: boolean;
}

const incoming: TransactionType[] = ['charge', 'transfer_in', 'correction_in'];

export function describeTransaction(
  transaction: Transaction,
  { history }: Texts,
): TransactionSummary {
  const { status, storeName, counterpartyName, couponTitle } = transaction;
  // Only an abandoned id has no type, and it is never an entry.
  const type = transaction.type ?? 'payment';
  const typeName = history.types[type];
  const isUndone = status === 'failed' || status === 'reversed';
  const isRefund = status === 'reversed' && type !== 'return';
  return {
    type,
    title: storeName ?? counterpartyName ?? couponTitle ?? typeName,
    typeName,
    sign: isUndone ? '' : incoming.includes(type) ? '+' : '−',
    statusName: history.statuses[isRefund ? 'refunded' : status],
    isUndone,
  };
}
