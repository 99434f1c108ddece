import { expect, test } from 'vitest';
import { writeJpqr } from '../../server/src/formats/jpqr';
import { pay, present, resolveCode } from './support/actions';
import { accepted, bodyOf, booked, verdict } from './support/replies';
import { serve } from './support/servers';

const sandbox = await serve();
const [member, friend] = await sandbox.members(2, 10_000);
const [jpqrId, closedId, unregisteredId] = ['7', '8', '9'].map((digit) => digit.repeat(29));
const own = await sandbox.store({ name: '八百屋みどり' });
const network = await sandbox.store({ name: '湯の里薬局', jpqrId });
const closed = await sandbox.store({ jpqrId: closedId, active: false });

const fullWidth = (digits: string) =>
  digits.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));

test('an own sticker resolves and pays as scanned, or as typed', async () => {
  const { storeCode } = own;
  expect(storeCode).toMatch(/^\d{10}$/);
  for (const code of [
    storeCode,
    ` ${storeCode}\r\n`,
    `\ufeff${storeCode}`,
    fullWidth(storeCode),
    storeCode.replace(/^.{5}/, '$&-'),
  ]) {
    expect(await accepted(resolveCode(member, code))).toMatchObject({
      kind: 'store',
      store: { id: own.id, storeCode },
    });
  }
  expect(await booked(pay(member, { storeCode: fullWidth(storeCode) }, 1))).toMatchObject({
    storeId: own.id,
  });
});

test("a network sticker resolves by its shop id, and the name is ours, never the code's", async () => {
  const resolved = await accepted(
    resolveCode(member, `${writeJpqr({ jpqrId, name: '偽の店名' })}\n`),
  );
  expect(resolved).toMatchObject({ store: { name: '湯の里薬局', acceptance: 'network' } });
  expect(resolved).not.toHaveProperty('amount');
  expect(await booked(pay(member, resolved.store, 1))).toMatchObject({ storeId: network.id });
});

test('a fixed amount in a network sticker comes with the store', async () => {
  const sticker = writeJpqr({ jpqrId, name: network.name, amount: 680 });
  expect(await accepted(resolveCode(member, sticker))).toMatchObject({ amount: 680 });
});

test("an inactive store gets the specification's message, by either sticker", async () => {
  for (const code of [closed.storeCode, writeJpqr({ jpqrId: closedId, name: closed.name })]) {
    expect(await bodyOf(resolveCode(member, code))).toEqual({
      code: 'STORE_INACTIVE',
      message: "This store currently doesn't accept the app",
    });
  }
});

test.each(
  Object.entries({
    'an unregistered shop id': writeJpqr({ jpqrId: unregisteredId, name: own.name }),
    'a sticker whose amount was altered': writeJpqr({ jpqrId, name: '店', amount: 680 }).replace(
      '5403680',
      '5403180',
    ),
    'a sticker for a fraction of a yen': writeJpqr({ jpqrId, name: '店', amount: 1.5 }),
    'a sticker cut short': writeJpqr({ jpqrId, name: '店' }).slice(0, -1),
    'a bare shop id': jpqrId,
    'a store code with one digit wrong': own.storeCode.replace(/^\d/, (digit) =>
      String((Number(digit) + 1) % 10),
    ),
    "another wallet's link": `https://wallet.example/pay/${own.storeCode}`,
    "a member's pay code": (await present(friend)).token,
    'a bare member number': friend.user.memberNo,
    'a page of text': 'あ'.repeat(4_000),
    nothing: '',
  }),
)("%s can't be used with the app", async (_, code) => {
  expect(await bodyOf(resolveCode(member, code))).toEqual({
    code: 'UNKNOWN_STORE',
    message: "This code can't be used with the app",
  });
});

test('a receive code resolves to a masked member, and cannot be paid as a store', async () => {
  const { memberNo } = friend.user;
  expect(await accepted(resolveCode(member, `member:${memberNo}\n`))).toMatchObject({
    kind: 'member',
    memberNo,
    maskedName: expect.stringContaining('＊'),
  });
  expect(await verdict(resolveCode(member, 'member:00000001'))).toBe('MEMBER_NOT_FOUND');
  expect(await verdict(pay(member, { storeCode: `member:${memberNo}` }, 1))).toBe('UNKNOWN_STORE');
});
