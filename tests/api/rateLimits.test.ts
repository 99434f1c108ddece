import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { limits } from '#contract/limits';
import { findMember, lookUp, pay, present, redeem, resolveCode, transfer } from './support/actions';
import {
  anotherThan,
  challenge,
  link,
  newPhone,
  sendCode,
  signUp,
  verify,
} from './support/onboarding';
import { accepted, inLanes, tally, times, verdict } from './support/replies';
import { at, serveTwice } from './support/servers';

const { sandbox, other, via } = await serveTwice({ TRUSTED_PROXIES: '127.0.0.1' });
const nobody = { user: { memberNo: '00000001' } };
const from = (address: string) => ({ 'x-forwarded-for': address });

/** Limits run on the real clock, which the sandbox cannot move. */
const letTheWindowPass = () =>
  sandbox.sql('update rate_limits set resets_at = resets_at - make_interval(secs => $1)', [
    limits.rateWindowSeconds,
  ]);
beforeEach(async () => void (await letTheWindowPass()));

test('an address gets its share of codes however it is typed, is told when to ask again, and then can', async () => {
  const phone = newPhone();
  const typings = [phone, phone.replace('+81', '0'), phone.replace('+81', '+81 ')];
  const requests = times(20, (turn) => sendCode(via(turn, sandbox), typings[turn % 3]));
  expect(await tally(requests)).toEqual({
    ok: limits.codesPerAddress,
    RATE_LIMITED: 20 - limits.codesPerAddress,
  });

  const { status, headers } = await sendCode(sandbox, phone);
  expect(status).toBe(429);
  expect(Number(headers['retry-after'])).toSatisfy(
    (seconds) => seconds >= 1 && seconds <= limits.rateWindowSeconds,
  );
  await letTheWindowPass();
  expect(await verdict(sendCode(sandbox, phone))).toBe('ok');
});

test('hundreds of honest phones behind one carrier address get codes, and a flood from it does not', async () => {
  const phones = times(limits.codesPerCaller + 10, newPhone);
  // The first process trusts no proxy, so the header that it gets must count for nothing.
  const replies = await inLanes(20, phones, (phone, turn) =>
    sendCode(via(turn, sandbox), phone, turn % 2 ? {} : from(`198.51.100.${turn % 250}`)),
  );
  expect(await tally(replies)).toEqual({ ok: limits.codesPerCaller, RATE_LIMITED: 10 });
  expect(limits.codesPerCaller).toBeGreaterThanOrEqual(200);
  expect(await verdict(sendCode(other, newPhone(), from('203.0.113.7')))).toBe('ok');
});

test('40 guesses at one code, all at once, get five tries', async () => {
  const { challengeId, code } = await challenge(sandbox, newPhone());
  const guesses = times(40, (turn) =>
    verify(via(turn, sandbox), { challengeId, code: anotherThan(code) }),
  );
  expect(await tally(guesses)).toEqual({ 'INVALID_CODE:wrong': 5, 'INVALID_CODE:expired': 35 });
  expect(await verdict(verify(sandbox, { challengeId, code }))).toBe('INVALID_CODE:expired');
});

test("look-ups by number and by receive code share one limit, which is the member's alone", async () => {
  const [member, neighbour] = await sandbox.members(2, 100);
  const { memberNo } = neighbour.user;
  const lookUps = times(limits.lookUpsPerMember + 20, (turn) =>
    turn % 3
      ? findMember(via(turn, member), memberNo)
      : resolveCode(via(turn, member), `member:${memberNo}`),
  );
  expect(await tally(lookUps)).toEqual({ ok: limits.lookUpsPerMember, RATE_LIMITED: 20 });

  const store = await sandbox.store();
  expect(
    await tally([
      findMember(neighbour, memberNo),
      resolveCode(member, store.storeCode),
      pay(member, store, 1),
    ]),
  ).toEqual({ ok: 3 });
});

test('the last look-up that is allowed can be followed by its transfer', async () => {
  const [member, friend] = await sandbox.members(2, 100);
  await Promise.all(
    times(limits.lookUpsPerMember, () => accepted(findMember(member, friend.user.memberNo))),
  );
  expect(await verdict(transfer(member, friend, 1))).toBe('ok');
});

test('transfers are no way around the limit on look-ups, and their 429 is no outcome', async () => {
  const [member, friend] = await sandbox.members(2, 100);
  const guesses = await tally(
    times(limits.lookUpsPerMember + 20, (turn) => transfer(via(turn, member), nobody, 1)),
  );
  expect(guesses.MEMBER_NOT_FOUND).toBeLessThanOrEqual(limits.lookUpsPerMember + 1);
  expect(Object.keys(guesses).sort()).toEqual(['MEMBER_NOT_FOUND', 'RATE_LIMITED']);

  const attempt = { clientTxId: randomUUID() };
  expect(await verdict(transfer(member, friend, 1, attempt))).toBe('RATE_LIMITED');
  expect(await verdict(lookUp(member, attempt.clientTxId))).toBe('NOT_FOUND');
  await letTheWindowPass();
  expect(await verdict(transfer(member, friend, 1, attempt))).toBe('ok');
});

test('a store that guesses tokens is stopped, alone, and its 429 costs no customer their code', async () => {
  const [guesser, honest, member] = [
    await sandbox.store(),
    await sandbox.store(),
    await sandbox.member(100),
  ];
  const earlier = [await present(member), 1, { clientTxId: randomUUID() }] as const;
  await accepted(redeem(guesser, ...earlier));

  const guesses = times(limits.wrongTokensPerStore + 30, (turn) =>
    redeem(via(turn, guesser), { token: String(turn).padStart(24, '9') }, 1),
  );
  expect(await tally(guesses)).toEqual({
    TOKEN_EXPIRED: limits.wrongTokensPerStore,
    RATE_LIMITED: 30,
  });
  expect(await verdict(redeem(guesser, ...earlier))).toBe('ok');
  expect(await verdict(redeem(honest, await present(member), 1))).toBe('ok');

  const refused = [await present(member), 1, { clientTxId: randomUUID() }] as const;
  expect(await verdict(redeem(at(other, guesser), ...refused))).toBe('RATE_LIMITED');
  await letTheWindowPass();
  expect(await verdict(redeem(guesser, ...refused))).toBe('ok');
});

test("customers' stale codes never stop a busy store", async () => {
  const [store, member] = [await sandbox.store(), await sandbox.member(100)];
  const stale = await present(member);
  const live = await present(member);
  const count = limits.wrongTokensPerStore + 5;
  expect(await tally(times(count, () => redeem(store, stale, 1)))).toEqual({
    TOKEN_EXPIRED: count,
  });
  expect(await verdict(redeem(store, live, 1))).toBe('ok');
});

test('a member can try only so many bank accounts', async () => {
  const member = await signUp(sandbox, 'bank');
  await sandbox.setBank('refuse');
  const links = times(limits.bankLinksPerMember + 5, (turn) => link(via(turn, member)));
  expect(await tally(links)).toEqual({ ok: limits.bankLinksPerMember, RATE_LIMITED: 5 });
});

test('one IPv6 subscriber is one caller, whichever of its addresses it uses', async () => {
  await accepted(sendCode(other, newPhone(), from('2001:db8:0:1::1')));
  await sandbox.sql(
    `update rate_limits set used = $1 where subject like 'codes from %' and resets_at > now()`,
    [limits.codesPerCaller],
  );
  expect(await verdict(sendCode(other, newPhone(), from('2001:db8:0:1::2')))).toBe('RATE_LIMITED');
  expect(await verdict(sendCode(other, newPhone(), from('2001:db8:0:2::1')))).toBe('ok');
});

test('an account that is not verified can leave only so many requests on record', async () => {
  const [newcomer, shop] = [await signUp(sandbox, 'profile'), await sandbox.store()];
  const tries = times(limits.requestsPerInactiveMember + 5, () => pay(newcomer, shop, 1));
  expect(await tally(tries)).toEqual({
    'NOT_ACTIVE:profile': limits.requestsPerInactiveMember,
    RATE_LIMITED: 5,
  });
});
