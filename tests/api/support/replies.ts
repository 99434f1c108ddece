import lodash from 'lodash';
import type { Transaction } from '#contract/entities';
import type { Reply } from '../../support/api';

type Awaitable<Value> = Value | Promise<Value>;

/** `ok`, or a refusal's code, with its reason after a colon if it has one. */
export async function verdict(reply: Awaitable<Reply>): Promise<string> {
  const { status, body } = await reply;
  return status < 300 ? 'ok' : [body.code, body.reason].filter(Boolean).join(':');
}

/** How often each verdict came. */
export const tally = async (replies: Awaitable<Reply>[]) =>
  lodash.countBy(await Promise.all(replies.map(verdict)));

export const bodyOf = async (reply: Awaitable<Reply>) => (await reply).body;

/** The answer to a call that must not be refused. */
export async function accepted(reply: Awaitable<Reply>) {
  const { status, body } = await reply;
  if (status >= 300) throw new Error(`Expected an answer, got ${status} ${JSON.stringify(body)}`);
  return body;
}

export const booked = async (reply: Awaitable<Reply>): Promise<Transaction> =>
  (await accepted(reply)).transaction;

export const times = <Value>(count: number, make: (turn: number) => Value): Value[] =>
  Array.from({ length: count }, (_, turn) => make(turn));

/** Gives every result in order, with at most `lanes` calls under way at a time. */
export async function inLanes<Item, Result>(
  lanes: number,
  items: Item[],
  call: (item: Item, turn: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const waiting = items.entries();
  await Promise.all(
    times(lanes, async () => {
      for (const [turn, item] of waiting) results[turn] = await call(item, turn);
    }),
  );
  return results;
}
