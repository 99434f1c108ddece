import { accountRoutes } from '#contract/routes/account';
import { phone } from '../../../tests/jest/phone';
import { aMember, aSignIn } from '../../../tests/jest/samples';
import { drop, pass, plainStorage, refuse, server } from '../../../tests/jest/server';
import { createHttp } from '../../services/http';
import { loadSignIn, saveSignIn } from '../../services/savedSignIn';
import { Session } from './Session';

const { me, refresh } = accountRoutes;

async function launch() {
  const session: Session = new Session(
    createHttp('http://server', () => session.tokens?.accessToken ?? null),
  );
  await session.restore();
  return session;
}

beforeEach(async () => {
  await saveSignIn(aSignIn(1));
  server.on(me, ({ token }) => (token === 'access-2' ? aMember() : refuse('UNAUTHENTICATED')));
  server.on(refresh, () => aSignIn(2));
});

test('five 401s at once share one refresh, whose tokens are kept', async () => {
  const session = await launch();
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => session.call(me, {})));
  expect(replies.map(({ kind }) => kind)).toEqual(Array(5).fill('ok'));
  expect(server.got(refresh)).toHaveLength(1);
  expect(await loadSignIn()).toMatchObject({ refreshToken: 'refresh-2' });
});

test('a 401 that comes after the refresh has finished does not start another', async () => {
  const session = await launch();
  server.on(accountRoutes.setPin, async ({ token }) => {
    if (token === 'access-2') return aMember();
    await session.call(me, {});
    return refuse('UNAUTHENTICATED');
  });
  expect((await session.call(accountRoutes.setPin, { body: { pin: '123456' } })).kind).toBe('ok');
  expect(server.got(refresh)).toHaveLength(1);
});

test('a lost refresh reply signs nobody out, and the old token is offered again', async () => {
  const session = await launch();
  server.on(refresh, drop);
  expect((await session.call(me, {})).kind).toBe('unreachable');
  server.on(refresh, () => aSignIn(2));
  expect((await session.call(me, {})).kind).toBe('ok');
  expect(server.got(refresh).map(({ body }) => body.refreshToken)).toEqual([
    'refresh-1',
    'refresh-1',
  ]);
});

test.each([
  ['a second 401', me],
  ['a refused refresh', refresh],
])('%s signs out and wipes the keychain', async (_, route) => {
  const session = await launch();
  server.on(route, () => refuse('UNAUTHENTICATED'));
  await session.call(me, {});
  await pass();
  expect(session.current).toEqual({ state: 'signed_out', reason: 'ended' });
  expect(phone.keychain.size).toBe(0);
});

test('a refresh that lands after signing out does not sign back in', async () => {
  const session = await launch();
  server.on(refresh, () => {
    session.signOut('chosen');
    return aSignIn(2);
  });
  await session.call(me, {});
  await pass();
  expect([session.tokens, await loadSignIn()]).toEqual([null, null]);
});

test("one member's call is never sent again as the next member", async () => {
  const session = await launch();
  server.on(accountRoutes.verifyCode, () => aSignIn(2, { id: 'member-2' }));
  server.on(me, async () => {
    session.signOut('chosen');
    await session.signIn({ challengeId: 'challenge', code: '123456' });
    return refuse('UNAUTHENTICATED');
  });
  await session.call(me, {});
  expect(server.got(me)).toHaveLength(1);
  expect(session.tokens?.userId).toBe('member-2');
});

test('tokens that outlived a reinstall are wiped', async () => {
  await plainStorage.clear();
  expect((await launch()).current.state).toBe('signed_out');
  expect(phone.keychain.size).toBe(0);
});
