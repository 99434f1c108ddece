// The rules for a request that is new. Each gives a refusal and changes nothing, or does it all.
import type { Answer, MemberRequest, Refusal, StoreRequest, Transaction } from './commands';
import {
  balanceOf,
  headroomOf,
  isActive,
  japanDay,
  maxChargeYen,
  sendableToday,
  sum,
  tokenLifeMs,
  usableCoupons,
  type Cash,
  type Member,
  type State,
  type Token,
} from './state';

export const refuse = (code: Refusal['code'], reason?: string, remaining?: number): Answer => ({
  refusal: { code, reason, remaining },
});
const overLimit = (reason: string, remaining?: number) =>
  refuse('LIMIT_EXCEEDED', reason, remaining);
const short = () => refuse('INSUFFICIENT_BALANCE');

const book = (status: Transaction['status'], amount: number, couponAmount = 0) => ({
  transaction: { status, amount, couponAmount },
});

function take(member: Member, amount: number, first: keyof Cash): Cash {
  const second = first === 'charged' ? 'received' : 'charged';
  const taken = { charged: 0, received: 0 };
  taken[first] = Math.min(amount, member[first]);
  taken[second] = amount - taken[first];
  member.charged -= taken.charged;
  member.received -= taken.received;
  return taken;
}

export function giveBack(member: Member, { charged, received }: Cash): void {
  member.charged += charged;
  member.received += received;
}

function charge(member: Member, amount: number): Answer {
  const headroom = headroomOf(member);
  if (amount > maxChargeYen) return overLimit('single_charge', Math.min(maxChargeYen, headroom));
  if (amount > headroom) return overLimit('balance', headroom);
  const { transaction } = book('pending', amount);
  member.atBank.push({ transaction });
  return { transaction };
}

function returnMoney(member: Member, amount: number): Answer {
  if (amount > balanceOf(member)) return short();
  const { transaction } = book('pending', amount);
  member.atBank.push({ transaction, taken: take(member, amount, 'received') });
  return { transaction };
}

function pay(state: State, member: Member, store: number, amount: number, share: number): Answer {
  const usable = usableCoupons(state, member, store);
  if (!state.stores[store]) return refuse('UNKNOWN_STORE');
  if (!state.stores[store].active) return refuse('STORE_INACTIVE');
  if (share > sum(usable)) return refuse('COUPON_UNAVAILABLE', undefined, sum(usable));
  if (amount - share > balanceOf(member)) return short();

  const couponValue = usable.map(() => 0);
  const byExpiry = [...usable.keys()].sort(
    (a, b) => state.offers[a].lastDay - state.offers[b].lastDay,
  );
  for (const offer of byExpiry) {
    couponValue[offer] = Math.min(usable[offer], share - sum(couponValue));
    member.couponValue[offer] -= couponValue[offer];
  }
  const cash = take(member, amount - share, 'charged');
  const { transaction } = book('completed', amount, share);
  state.stores[store].takings += amount;
  state.payments.push({
    transaction,
    member: state.members.indexOf(member),
    store,
    cash,
    couponValue,
  });
  return { transaction };
}

function transfer(
  state: State,
  member: Member,
  recipient: Member | undefined,
  amount: number,
): Answer {
  const sendable = sendableToday(state, member);
  if (recipient === member) return refuse('SELF_TRANSFER');
  if (!recipient || !isActive(recipient)) return refuse('MEMBER_NOT_FOUND');
  if (amount > balanceOf(member)) return short();
  if (amount > sendable) return overLimit('daily_transfer', sendable);
  if (amount > headroomOf(recipient)) return overLimit('recipient_balance');

  const today = japanDay(state.nowMs);
  member.sentByDay[today] = (member.sentByDay[today] ?? 0) + amount;
  take(member, amount, 'charged');
  recipient.received += amount;
  return book('completed', amount);
}

function buy(state: State, member: Member, place: number, quantity: number): Answer {
  const offer = state.offers[place];
  const limitLeft = offer.perUserLimit - member.unitsBought[place];
  const price = offer.price * quantity;
  if (state.nowMs < offer.saleStartMs) return refuse('NOT_ON_SALE', 'upcoming');
  if (offer.stockLeft === 0) return refuse('NOT_ON_SALE', 'sold_out');
  if (state.nowMs > offer.saleEndMs) return refuse('NOT_ON_SALE', 'ended');
  if (quantity > offer.stockLeft) return refuse('NOT_ON_SALE', 'not_enough_stock', offer.stockLeft);
  if (quantity > limitLeft) return overLimit('coupon_per_user', limitLeft);
  if (price > balanceOf(member)) return short();

  take(member, price, 'charged');
  offer.stockLeft -= quantity;
  member.unitsBought[place] += quantity;
  member.couponValue[place] += offer.faceValue * quantity;
  state.fundedYen += offer.faceValue * quantity - price;
  return book('completed', price);
}

const isLive = ({ nowMs }: State, { answer, issuedAtMs, member }: Token) =>
  !answer.refusal && !answer.transaction && !member.deleted && nowMs < issuedAtMs + tokenLifeMs;

function issueToken(state: State, member: Member, useCoupons: boolean): Answer {
  const older = state.tokens.find((token) => token.member === member && isLive(state, token));
  if (older) Object.assign(older.answer, refuse('TOKEN_EXPIRED'));
  const answer = { token: state.tokens.length };
  state.tokens.push({ member, answer, useCoupons, issuedAtMs: state.nowMs });
  return answer;
}

/** The member's id gets the outcome too, a decline included. The store is not told the reason. */
function redeem(state: State, store: number, token: Token | undefined, amount: number): Answer {
  if (!token || !isLive(state, token)) return refuse('TOKEN_EXPIRED');
  const { member, useCoupons } = token;
  const share = useCoupons ? Math.min(amount, sum(usableCoupons(state, member, store))) : 0;
  const answer = refuseInactive(member) ?? pay(state, member, store, amount, share);
  Object.assign(token.answer, answer);
  return answer.refusal ? refuse(answer.refusal.code) : answer;
}

function refund(state: State, till: number, place: number): Answer {
  const { transaction, cash, couponValue, store, member: payer } = state.payments[place];
  const member = state.members[payer];
  if (store !== till) return refuse('NOT_FOUND');
  if (transaction.status === 'reversed') return refuse('ALREADY_REFUNDED');
  if (member.deleted) return refuse('MEMBER_NOT_FOUND');
  if (cash.charged + cash.received > headroomOf(member)) return overLimit('recipient_balance');

  giveBack(member, cash);
  couponValue.forEach((value, offer) => (member.couponValue[offer] += value));
  state.stores[store].takings -= transaction.amount;
  transaction.status = 'reversed';
  return { transaction };
}

const refuseInactive = (member: Member) =>
  isActive(member) ? undefined : refuse('NOT_ACTIVE', member.frozen ? 'frozen' : 'bank');

export function decideForMember(state: State, request: MemberRequest): Answer {
  const member = state.members[request.member];
  const inactive = refuseInactive(member);
  if (inactive) return inactive;

  switch (request.op) {
    case 'charge':
      return charge(member, request.amount);
    case 'return':
      return returnMoney(member, request.amount);
    case 'pay':
      return pay(state, member, request.store, request.amount, request.couponAmount);
    case 'transfer':
      return transfer(state, member, state.members[request.recipient], request.amount);
    case 'buy':
      return buy(state, member, request.offer, request.quantity);
    case 'token':
      return issueToken(state, member, request.useCoupons);
  }
}

export const decideForStore = (state: State, request: StoreRequest): Answer =>
  request.op === 'redeem'
    ? redeem(state, request.till, state.tokens[request.token], request.amount)
    : refund(state, request.till, request.payment);
