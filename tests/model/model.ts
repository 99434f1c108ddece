// The rules around the money: one outcome per id, the bank's answers, and the account's life.
import { isDeepStrictEqual } from 'node:util';
import type { AccountChange, Answer, Caller, Command, Inquiry, Request } from './commands';
import { decideForMember, decideForStore, giveBack, refuse } from './money';
import { balanceOf, pendingOf, sum, usableCoupons, type State } from './state';

export const claimsOf = (state: State, caller: Caller) =>
  ('member' in caller ? state.members[caller.member] : state.stores[caller.till]).claims;

function answerRequest(state: State, request: Request): Answer {
  const claims = claimsOf(state, request);
  const claim = claims.get(request.id) ?? {
    request,
    answer: 'member' in request ? decideForMember(state, request) : decideForStore(state, request),
  };
  claims.set(request.id, claim);

  if (claim.request && !isDeepStrictEqual(claim.request, request))
    return refuse('IDEMPOTENCY_CONFLICT');
  const { refusal, transaction, token } = claim.answer;
  return refusal ? { refusal } : request.op === 'token' ? { token } : { transaction };
}

function answerInquiry(state: State, inquiry: Inquiry): Answer {
  const claims = claimsOf(state, inquiry);
  const claim = claims.get(inquiry.id) ?? { answer: {} };
  const { refusal, transaction } = claim.answer;
  if (refusal || transaction) return { refusal, transaction };
  if (inquiry.op === 'read') return refuse('NOT_FOUND');

  Object.assign(claim.answer, refuse('ABANDONED'));
  claims.set(inquiry.id, claim);
  return refuse('ABANDONED');
}

function changeAccount(state: State, change: AccountChange): Answer {
  const member = state.members[change.member];
  if (member.frozen) return refuse('NOT_ACTIVE', 'frozen');
  if (pendingOf(member) > 0) return refuse('ACCOUNT_NOT_SETTLED', 'pending');

  if (change.op === 'link') {
    member.accountToVerify = change.account;
    return {};
  }
  if (change.op === 'delete') {
    const coupons = sum(usableCoupons(state, member));
    if (balanceOf(member) > 0) return refuse('ACCOUNT_NOT_SETTLED', 'balance');
    if (coupons > 0 && !change.forfeitCoupons)
      return refuse('ACCOUNT_NOT_SETTLED', 'coupons', coupons);
    member.deleted = true;
  }
  member.account = member.accountToVerify = undefined;
  return {};
}

function hearFromBank(state: State): void {
  const agrees = state.bankMode === 'ok';
  for (const member of state.members) {
    for (const { transaction, taken } of member.atBank.splice(0)) {
      transaction.status = agrees ? 'completed' : taken ? 'reversed' : 'failed';
      if (agrees) state.fundedYen += taken ? -transaction.amount : transaction.amount;
      if (agrees && !taken) member.charged += transaction.amount;
      if (!agrees && taken) giveBack(member, taken);
    }

    const wanted = member.accountToVerify;
    const isFree = state.members.every(({ account }) => account !== wanted);
    if (wanted !== undefined && agrees && isFree) member.account = wanted;
    member.accountToVerify = undefined;
  }
}

function answerTo(state: State, command: Command): Answer {
  switch (command.op) {
    case 'freeze':
      state.members[command.member].frozen = command.frozen;
      return {};
    case 'bank':
      state.bankMode = command.mode;
      return {};
    case 'clock':
      state.nowMs = command.toMs;
      return {};
  }

  if ('member' in command && state.members[command.member].deleted)
    return refuse('UNAUTHENTICATED');
  switch (command.op) {
    case 'read':
    case 'abandon':
      return answerInquiry(state, command);
    case 'link':
    case 'unlink':
    case 'delete':
      return changeAccount(state, command);
    default:
      return answerRequest(state, command);
  }
}

/** Gives the answer as it is before the bank has spoken, and leaves the state as it is after. */
export function apply(state: State, command: Command): Answer {
  const answer = structuredClone(answerTo(state, command));
  if (state.bankMode !== 'hold') hearFromBank(state);
  return answer;
}
