import lodash from 'lodash';
import { expect, test } from 'vitest';
import { balanceOf, buy, couponsOf, offerAsSeenBy } from './support/actions';
import { whileUncommitted } from './support/console';
import { inLanes, tally, times, verdict } from './support/replies';
import { serveTwice } from './support/servers';

const { sandbox, via } = await serveTwice();

test('Acceptance check 10. Coupon purchase', async () => {
  for (let round = 0; round < 10; round++) {
    const offer = await sandbox.offer({ price: 1_000, stockTotal: 3, stockSold: 2 });
    const buyers = await sandbox.members(2, 1_000);

    const purchases = buyers.map((buyer, turn) => buy(via(turn, buyer), offer));
    expect(await tally(purchases)).toEqual({ ok: 1, 'NOT_ON_SALE:sold_out': 1 });
    expect((await Promise.all(buyers.map(balanceOf))).sort()).toEqual([0, 1_000]);
    expect(await offerAsSeenBy(buyers[0], offer)).toMatchObject({
      status: 'sold_out',
      stockRemaining: 0,
    });
  }
});

test("one member's parallel purchases never pass their limit", async () => {
  const offer = await sandbox.offer({ price: 1_000, perUserLimit: 5 });
  const member = await sandbox.member(100_000);

  const purchases = times(30, (turn) => buy(via(turn, member), offer, 2));
  expect(await tally(purchases)).toEqual({ ok: 2, 'LIMIT_EXCEEDED:coupon_per_user': 28 });
  expect(await couponsOf(member)).toHaveLength(2);
  expect(await balanceOf(member)).toBe(96_000);
});

test('buyers of several offers at once do not deadlock', async () => {
  const offers = await Promise.all(times(4, () => sandbox.offer({ stockTotal: 30 })));
  const buyers = await sandbox.members(50, 4_000);

  const purchases = buyers.flatMap((buyer, turn) =>
    times(4, (step) => buy(via(turn + step, buyer), offers[(turn + step) % 4])),
  );
  expect(await tally(purchases)).toEqual({ ok: 120, 'NOT_ON_SALE:sold_out': 80 });
});

test('an offer that a console holds keeps only its own buyers waiting', async () => {
  const [held, free] = [await sandbox.offer(), await sandbox.offer()];
  const [bystander, ...buyers] = await sandbox.members(21, 5_000);
  const edit = {
    text: 'update coupon_offers set stock_total = 15 where id = $1',
    values: [held.id],
    end: 'commit' as const,
  };

  const waiting = await whileUncommitted(sandbox, edit, async () => {
    const purchases = buyers.map((buyer, turn) => buy(via(turn, buyer), held));
    for (let turn = 0; turn < 4; turn++) {
      expect(await verdict(buy(via(turn, bystander), free))).toBe('ok');
    }
    return purchases;
  });
  expect(await tally(waiting)).toEqual({ ok: 15, 'NOT_ON_SALE:sold_out': 5 });
});

test('5,000 members racing for 1,000 units buy exactly 1,000, and the rest pay nothing', async () => {
  const offer = await sandbox.offer({ price: 1_000, stockTotal: 1_000 });
  const buyers = (await Promise.all(times(2, () => sandbox.members(2_500, 1_000)))).flat();

  const replies = await inLanes(500, buyers, (buyer, turn) => buy(via(turn, buyer), offer));
  expect(await tally(replies)).toEqual({ ok: 1_000, 'NOT_ON_SALE:sold_out': 4_000 });

  const balances = await inLanes(20, buyers, (buyer, turn) => balanceOf(via(turn, buyer)));
  expect(lodash.countBy(replies.map(({ status }, turn) => `${status} ¥${balances[turn]}`))).toEqual(
    {
      '200 ¥0': 1_000,
      '422 ¥1000': 4_000,
    },
  );
  expect(await offerAsSeenBy(buyers[0], offer)).toMatchObject({ stockSold: 1_000 });
}, 300_000);
