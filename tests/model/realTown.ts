// The model's town, built on the real server, and its commands as HTTP calls.
import { setTimeout } from 'node:timers/promises';
import { accountRoutes } from '#contract/routes/account';
import { catalogRoutes } from '#contract/routes/catalog';
import { merchantRoutes } from '#contract/routes/merchant';
import { moneyRoutes } from '#contract/routes/money';
import type { Route } from '#contract/routes/route';
import type { Reply } from '../support/api';
import type { Sandbox } from '../support/sandbox';
import type { AccountChange, Answer, Command, Inquiry, Request } from './commands';
import { japanTime, sum, type State } from './state';

const nobodys = { memberNo: '00000000', storeCode: '0000000000', token: '0'.repeat(24) };
/** The API shows instants in whole milliseconds, and the server keeps finer ones. */
export const clockBlurMs = 2;

export async function readClock({ api }: Sandbox): Promise<number> {
  return Date.parse((await api.ok(accountRoutes.health)).serverTime);
}

async function moveClock(sandbox: Sandbox, toMs: number): Promise<void> {
  const aheadMs = toMs + 2 * clockBlurMs - (await readClock(sandbox));
  await sandbox.advanceClock(Math.max(0, aheadMs) / 1_000);
}

function placeIn(list: string[], item: string): number {
  if (!list.includes(item)) list.push(item);
  return list.indexOf(item);
}

let townCount = 0;

export type RealTown = Awaited<ReturnType<typeof buildTown>>;

export async function buildTown(sandbox: Sandbox, opening: State) {
  await moveClock(sandbox, opening.nowMs);
  const members = await Promise.all(opening.members.map(({ charged }) => sandbox.member(charged)));
  const stores = await Promise.all(opening.stores.map(({ active }) => sandbox.store({ active })));
  const offers = await Promise.all(
    opening.offers.map((offer) =>
      sandbox.offer({
        price: offer.price,
        faceValue: offer.faceValue,
        saleStart: new Date(offer.saleStartMs).toJSON(),
        saleEnd: new Date(offer.saleEndMs).toJSON(),
        useEnd: new Date(japanTime(offer.lastDay, 12)).toJSON().slice(0, 10),
        stockTotal: offer.stockLeft,
        perUserLimit: offer.perUserLimit,
        storeIds: offer.stores.map((store) => stores[store].id),
      }),
    ),
  );
  // A branch of its own, because the towns before it still hold their bank accounts.
  const branchCode = String(townCount++ % 1_000).padStart(3, '0');
  const tokens: string[] = [];
  const tokensIssuedAtMs: number[] = [];
  const payments: string[] = [];

  function callFor(command: Request | Inquiry | AccountChange): [Route, object?] {
    switch (command.op) {
      case 'charge':
        return [moneyRoutes.charge, { amount: command.amount }];
      case 'return':
        return [moneyRoutes.returnMoney, { amount: command.amount }];
      case 'pay': {
        const { storeCode } = stores[command.store] ?? nobodys;
        return [
          moneyRoutes.pay,
          { storeCode, amount: command.amount, couponAmount: command.couponAmount },
        ];
      }
      case 'transfer': {
        const { memberNo } = members[command.recipient]?.user ?? nobodys;
        return [moneyRoutes.transfer, { memberNo, amount: command.amount }];
      }
      case 'buy':
        return [
          moneyRoutes.buyCoupons,
          { offerId: offers[command.offer].id, quantity: command.quantity },
        ];
      case 'token':
        return [moneyRoutes.issuePayToken, { useCoupons: command.useCoupons }];
      case 'redeem':
        return [
          merchantRoutes.redeem,
          { token: tokens[command.token] ?? nobodys.token, amount: command.amount },
        ];
      case 'refund':
        return [merchantRoutes.refund, { transactionId: payments[command.payment] }];
      case 'read':
        return ['member' in command ? moneyRoutes.transaction : merchantRoutes.request];
      case 'abandon':
        return ['member' in command ? moneyRoutes.abandon : merchantRoutes.abandon, {}];
      case 'link': {
        const accountNumber = String(command.account).padStart(7, '0');
        const account = {
          institutionCode: '9901',
          branchCode,
          accountType: 'ordinary',
          accountNumber,
        };
        return [accountRoutes.linkBankAccount, { ...account, pin: members[command.member].pin }];
      }
      case 'unlink':
        return [accountRoutes.removeBankAccount, { pin: members[command.member].pin }];
      case 'delete': {
        const { member, forfeitCoupons } = command;
        return [accountRoutes.deleteAccount, { pin: members[member].pin, forfeitCoupons }];
      }
    }
  }

  function answerIn({ status, body }: Reply): Answer {
    const refusal = status >= 400 ? body : body?.transaction?.refusal;
    if (refusal) {
      return {
        refusal: { code: refusal.code, reason: refusal.reason, remaining: refusal.remaining },
      };
    }
    if (body?.token) {
      const token = placeIn(tokens, body.token);
      tokensIssuedAtMs[token] ??= Date.parse(body.serverTime);
      return { token };
    }
    if (!body?.transaction) return {};
    const { id, type, status: standing, amount, couponAmount } = body.transaction;
    if (type === 'payment') placeIn(payments, id);
    return { transaction: { status: standing, amount, couponAmount } };
  }

  async function perform(command: Command): Promise<Answer> {
    if (command.op === 'freeze') {
      await sandbox.sql('select set_frozen($1, $2)', [
        members[command.member].user.id,
        command.frozen,
      ]);
    } else if (command.op === 'bank') await sandbox.setBank(command.mode);
    else if (command.op === 'clock') await moveClock(sandbox, command.toMs);
    else {
      const { api } = 'member' in command ? members[command.member] : stores[command.till];
      const params = 'id' in command ? { clientTxId: command.id } : {};
      const [route, fields] = callFor(command);
      return answerIn(await api.send(route, { params, body: fields && { ...params, ...fields } }));
    }
    return {};
  }

  /** What the member's phone shows, once a bank that answers has done so. Nothing if deleted. */
  async function look(member: number, bankAnswers: boolean) {
    const { api } = members[member];
    const { status, body: me } = await api.send(accountRoutes.me);
    if (status === 401) return undefined;
    const isLinking = me.pendingBankAccount?.status === 'pending';
    if (bankAnswers && (isLinking || me.wallet.pendingAmount > 0)) {
      return setTimeout(5).then((): Promise<unknown> => look(member, bankAnswers));
    }

    const { items } = await api.ok(catalogRoutes.heldCoupons);
    const { balanceCharged, balanceReceived, pendingAmount, headroom } = me.wallet;
    return {
      charged: balanceCharged,
      received: balanceReceived,
      pending: pendingAmount,
      headroom,
      coupons: offers.map(({ id }) =>
        sum(items.map((held) => (held.offerId === id ? held.remainingValue : 0))),
      ),
      onboardingState: me.user.onboardingState,
      frozen: me.user.frozen,
      isLinking,
    };
  }

  return {
    memberIds: members.map(({ user }) => user.id),
    storeIds: stores.map(({ id }) => id),
    tokensIssuedAtMs,
    perform,
    look,
  };
}
