import { setTimeout } from 'node:timers/promises';
import type { Client } from './client';
import type { Dice } from './dice';
import type { Intent, Journal, Sale } from './journal';
import type { Member, Town } from './town';

const activityWeights = {
  scan: 40,
  present: 12,
  transfer: 20,
  charge: 9,
  return: 3,
  buy: 6,
  refund: 6,
};
const replayChance = 0.03;
/** Few enough that two refunds of one sale often meet. */
const refundableSales = 40;

/** The town's day. Each call of `act` is one thing that a member or a store does. */
export function townLife(town: Town, client: Client, journal: Journal) {
  const recentSales: Sale[] = [];

  async function attempt(intent: Intent, dice: Dice) {
    const entry = journal.open(intent);
    await client.run(entry);
    if (dice.chance(replayChance)) await client.run(entry);
    return entry.verdict;
  }

  async function sell(intent: Intent & Pick<Sale, 'store' | 'amount'>, member: Member, dice: Dice) {
    const verdict = await attempt(intent, dice);
    if (verdict.state !== 'booked') return;
    const { store, amount } = intent;
    recentSales.push({ id: verdict.id, member, store, amount, couponAmount: verdict.couponAmount });
    if (recentSales.length > refundableSales) recentSales.shift();
  }

  /** Sometimes two tills scan the code, and sometimes the member leaves the tab at that moment. */
  async function present(member: Member, amount: number, dice: Dice) {
    const issue = journal.open({ kind: 'pay token', member, useCoupons: dice.chance(0.5) });
    const reply = await client.submit(issue);
    const tills = reply?.status !== 200 ? 0 : dice.chance(0.2) ? 2 : 1;
    const scans = Array.from({ length: tills }, () => {
      const store = dice.pickCrowded(town.stores);
      return sell(
        { kind: 'redemption', store, token: reply?.body.token, amount, issue },
        member,
        dice,
      );
    });
    const leaving = dice.chance(0.3) ? setTimeout(dice.between(0, 30)) : Promise.all(scans);
    await Promise.all([...scans, leaving.then(() => client.abandon(issue))]);
  }

  return function act(dice: Dice): Promise<unknown> {
    const member = dice.pickCrowded(town.members);
    const amount = dice.between(1, dice.chance(0.02) ? 60_000 : 1_000);
    const activity = dice.weighted(activityWeights);

    switch (activity) {
      case 'scan': {
        const store = dice.pickCrowded(town.stores);
        const couponAmount = dice.chance(0.3) ? dice.between(0, amount) : 0;
        return sell({ kind: 'payment', member, store, amount, couponAmount }, member, dice);
      }
      case 'present':
        return present(member, amount, dice);
      case 'transfer': {
        const recipient = dice.pickCrowded(town.members);
        return attempt({ kind: 'transfer', member, recipient, amount }, dice);
      }
      case 'charge':
        return attempt({ kind: 'charge', member, amount: amount * 10 }, dice);
      case 'return':
        return attempt({ kind: 'return', member, amount }, dice);
      case 'buy': {
        const [offer, quantity] = [dice.pick(town.offers), dice.between(1, 2)];
        return attempt({ kind: 'coupon purchase', member, offer, quantity }, dice);
      }
      case 'refund': {
        const sale = dice.pick(recentSales);
        return sale ? attempt({ kind: 'refund', store: sale.store, sale }, dice) : act(dice);
      }
    }
  };
}
