import type { Sandbox } from '../support/sandbox';

export const openingBalanceYen = 20_000;

export type Town = Awaited<ReturnType<typeof foundTown>>;
export type Member = Town['members'][number];
export type Store = Town['stores'][number];
export type Offer = Town['offers'][number];

/** Sized so that a member makes a few hundred operations, and the scarce offer sells out midway. */
export async function foundTown(
  sandbox: Pick<Sandbox, 'members' | 'store' | 'offer'>,
  operations: number,
) {
  const members = await sandbox.members(Math.ceil(operations / 250) + 1, openingBalanceYen);
  const stores = await Promise.all(Array.from({ length: 8 }, () => sandbox.store()));
  const storeIds = stores.slice(0, 5).map(({ id }) => id);
  const offers = [
    await sandbox.offer({ storeIds, stockTotal: operations, perUserLimit: 30 }),
    await sandbox.offer({ storeIds, stockTotal: Math.ceil(operations / 100), faceValue: 1_500 }),
  ];
  return {
    members: members.map(({ user, accessToken }) => ({ ...user, credential: accessToken })),
    stores: stores.map(({ id, storeCode, apiKey }) => ({ id, storeCode, credential: apiKey })),
    offers,
  };
}
