import { randomUUID } from 'node:crypto';
import { accountRoutes } from '#contract/routes/account';
import { merchantRoutes } from '#contract/routes/merchant';
import { moneyRoutes } from '#contract/routes/money';
import { sandboxRoutes } from '#contract/routes/sandbox';

// What other people do while the resident looks at the app.

const withId = (body) => ({ body: { clientTxId: randomUUID(), ...body } });

export const redeem = (store, token, amount) =>
  store.api.send(merchantRoutes.redeem, withId({ token, amount }));

export const transfer = (from, to, amount, message = '') =>
  from.api.ok(moneyRoutes.transfer, withId({ memberNo: to.user.memberNo, amount, message }));

export const pay = (member, store, amount) =>
  member.api.ok(moneyRoutes.pay, withId({ storeCode: store.storeCode, amount }));

export const buy = (member, offer, quantity = 1) =>
  member.api.ok(moneyRoutes.buyCoupons, withId({ offerId: offer.id, quantity }));

export const decideIdentity = (sandbox, { user }, decision, reason?) =>
  sandbox.api.ok(sandboxRoutes.decideIdentity, { body: { userId: user.id, decision, reason } });

export const walletOf = async (member) => (await member.api.ok(accountRoutes.me)).wallet;

export const balanceOf = async (member) => (await walletOf(member)).balanceTotal;

/** Calls one of the operator's procedures on a member, and gives its answer. */
export async function operate(sandbox, procedure, { user }) {
  const sql = `select ops.${procedure}($1, 'asked by phone') as answer`;
  return (await sandbox.sql(sql, [user.memberNo]))[0].answer;
}
