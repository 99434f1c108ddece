import { expect, test } from 'vitest';
import { describePlan } from './describe';
import { planImport } from './plan';

const fishmonger = { id: 'f', storeCode: 'A-01', name: '魚辰', address: '本町1-2', jpqrId: '1' };

function plan(rows, known = [fishmonger]) {
  const columns = new Map(rows.flatMap(Object.keys).map((field, index) => [field, index]));
  const stores = rows.map((details, index) => ({ row: index + 2, details }));
  return planImport({ columns, stores, skipped: [], problems: [] } as any, known);
}
const remark = (row, words) => [{ row, text: expect.stringContaining(words) }];

test.each([
  ['its code, however typed', { storeCode: 'a01', name: '新しい魚辰' }],
  ['its code, with a new JPQR id', { storeCode: 'A-01', name: '魚辰', jpqrId: '2' }],
  ['its JPQR id', { jpqrId: '1', name: '新しい魚辰' }],
  ['its name and address, at any width', { name: '魚 辰', address: '本町１−２' }],
  ['its name, in a list with no places', { name: '魚辰', note: '日曜休み' }],
])('a store is recognised by %s', (_, row) => {
  expect(plan([row])).toMatchObject({ added: [], changed: [{ store: fishmonger }], problems: [] });
});

test('a namesake at another address is new, and is pointed out in case it moved', () => {
  expect(plan([{ name: '魚辰', address: '駅前3' }])).toMatchObject({
    added: [{ row: 2 }],
    unlisted: 1,
    notes: remark(2, 'has the name of store A-01'),
  });
});

test('the same store twice is imported once, unless the two rows disagree', () => {
  const row = { name: '花屋', address: '駅前3', note: '月曜休み' };
  expect(plan([row, row])).toMatchObject({
    added: [{ row: 2 }],
    notes: remark(3, 'repeats row 2'),
  });
  expect(plan([row, { ...row, note: '無休' }]).problems).toEqual(remark(3, 'same store as row 2'));
});

test.each([
  ['another code for a known store', [{ storeCode: '1', name: '魚辰' }], 'its code is A-01'],
  ["another store's JPQR id", [{ storeCode: 'B', name: '花屋', jpqrId: '1' }], 'JPQR id of 魚辰'],
  ['a namesake with another JPQR id', [{ name: '魚辰', jpqrId: '2' }], 'another JPQR id than 魚辰'],
])('%s is a problem', (_, rows, words) => {
  expect(plan(rows).problems).toEqual(remark(2, words));
});

test('a row that fits two stores is a problem', () => {
  const branch = { ...fishmonger, storeCode: 'A-02', address: '駅前3', jpqrId: '2' };
  expect(plan([{ name: '魚辰' }], [fishmonger, branch]).problems).toEqual(
    remark(2, 'A-01 or A-02'),
  );
});

test('two rows that mean one known store in different ways are a problem', () => {
  const rows = [
    { storeCode: 'A-01', name: '魚辰' },
    { jpqrId: '1', name: '魚辰 本店' },
  ];
  expect(plan(rows).problems).toEqual(remark(3, 'same store as an earlier row'));
});

test('a changed payout account is named, however many other rows change', () => {
  const known = Array.from({ length: 200 }, (_, at) => ({
    ...fishmonger,
    storeCode: `S${at}`,
    jpqrId: `${at}`,
  }));
  const rows = known.map(({ storeCode, name }) => ({ storeCode, name, note: '日曜休み' }));
  Object.assign(rows[150], { account: { accountNumber: '7654321' } });
  const lines = describePlan(plan(rows, known));
  expect(lines).toContain('Row 152 changes 魚辰 (S150): note, account');
  expect(lines).toContain('…and 149 more rows');
});
