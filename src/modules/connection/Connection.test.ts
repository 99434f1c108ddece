import { accountRoutes } from '#contract/routes/account';
import { Connection } from './Connection';

function scriptedConnection() {
  const replies: ((reply) => void)[] = [];
  return { replies, connection: new Connection(() => new Promise((reply) => replies.push(reply))) };
}

test.each([
  { older: 'ok', newer: 'unreachable', isOnline: false },
  { older: 'timeout', newer: 'ok', isOnline: true },
])('a newer "$newer" outweighs an older "$older" in either order', async (seen) => {
  for (const order of [
    [0, 1],
    [1, 0],
  ]) {
    const { connection, replies } = scriptedConnection();
    const checks = [connection.check(), connection.check()];
    for (const request of order) {
      replies[request]({ kind: [seen.older, seen.newer][request] });
      await checks[request];
    }
    expect(connection.isOnline).toBe(seen.isOnline);
  }
});

test('one lost call raises no banner, only a check', async () => {
  const { connection, replies } = scriptedConnection();
  const call = connection.call(accountRoutes.me, {});
  replies[0]({ kind: 'unreachable' });
  await call;
  expect([connection.isOnline, replies.length]).toEqual([true, 2]);
});
