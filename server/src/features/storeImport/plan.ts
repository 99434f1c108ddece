import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import type { ListedStore, Remark, StoreDetails, StoreList } from './storeList';

export type KnownStore = StoreDetails & { id: string; storeCode: string };

export interface ImportPlan {
  added: ListedStore[];
  changed: (ListedStore & { store: KnownStore; fields: string[] })[];
  unchanged: number;
  /** Stores that the list leaves out. They stay as they are. */
  unlisted: number;
  notes: Remark[];
  problems: Remark[];
}

/** Matches each row to a store: by its code, its JPQR id, or else its name and place. */
export function planImport(list: StoreList, known: KnownStore[]): ImportPlan {
  const identify = (store: StoreDetails): string => nameAndPlace(store, list);
  const { stores, notes, problems } = withoutRepeats(list.stores, identify);

  const byCode = indexBy(known, (store) => codeKey(store.storeCode));
  const byJpqrId = indexBy(known, (store) => store.jpqrId);
  const findByNumber = ({ storeCode, jpqrId }: StoreDetails): KnownStore | undefined =>
    (storeCode ? byCode.get(codeKey(storeCode)) : byJpqrId.get(jpqrId))?.[0];

  const claimed = new Set(stores.map(({ details }) => findByNumber(details)));
  const unclaimed = known.filter((store) => !claimed.has(store));
  const byNameAndPlace = indexBy(unclaimed, identify);

  const matched = new Set<KnownStore>();
  const added: ImportPlan['added'] = [];
  const changed: ImportPlan['changed'] = [];
  for (const { row, details } of stores) {
    const numbered = findByNumber(details);
    const [store, twin] = numbered ? [numbered] : (byNameAndPlace.get(identify(details)) ?? []);
    const problem =
      store && matched.has(store)
        ? `is the same store as an earlier row (${store.storeCode})`
        : findConflict(details, store, twin, byJpqrId.get(details.jpqrId)?.[0]);
    const fields = store ? differences(details, store) : [];
    if (problem) problems.push({ row, text: problem });
    else if (!store) added.push({ row, details });
    else if (fields.length > 0) changed.push({ row, details, store, fields });
    if (store) matched.add(store);
  }

  const unlisted = known.filter((store) => !matched.has(store));
  return {
    added,
    changed,
    unchanged: stores.length - added.length - changed.length,
    unlisted: unlisted.length,
    notes: [...list.skipped, ...notes, ...findPossibleMoves(added, unlisted)].sort(byRow),
    problems: [...list.problems, ...problems].sort(byRow),
  };
}

function withoutRepeats(
  rows: ListedStore[],
  identify: (store: StoreDetails) => string,
): { stores: ListedStore[]; notes: Remark[]; problems: Remark[] } {
  const stores: ListedStore[] = [];
  const notes: Remark[] = [];
  const problems: Remark[] = [];
  const seen = new Map<string, ListedStore>();

  for (const listed of rows) {
    const { row, details } = listed;
    const numbers = compact([codeKey(details.storeCode), details.jpqrId]);
    const first = (numbers.length > 0 ? numbers : [identify(details)])
      .map((key) => seen.get(key))
      .find(Boolean);
    if (!first) {
      stores.push(listed);
      for (const key of [...numbers, identify(details)]) seen.set(key, listed);
    } else if (differences(details, first.details).length === 0) {
      notes.push({ row, text: `repeats row ${first.row}: ${details.name}` });
    } else {
      const text =
        `is the same store as row ${first.row} (${first.details.name}) with other details. ` +
        'Remove one, or give each its own address or code';
      problems.push({ row, text });
    }
  }
  return { stores, notes, problems };
}

/** The fields in which a row says something else than what is known. */
function differences(row: StoreDetails, known: StoreDetails): string[] {
  return (Object.keys(row) as (keyof StoreDetails)[]).filter((field) =>
    field === 'storeCode'
      ? codeKey(row.storeCode) !== codeKey(known.storeCode)
      : !isEqual(row[field], known[field]),
  );
}

function findConflict(
  details: StoreDetails,
  store?: KnownStore,
  twin?: KnownStore,
  jpqrHolder?: KnownStore,
): string | undefined {
  if (store && twin) {
    return `could be store ${store.storeCode} or ${twin.storeCode}. Add a store code column`;
  }
  if (store && details.storeCode && codeKey(details.storeCode) !== codeKey(store.storeCode)) {
    return `gives ${store.name} the code ${details.storeCode}, but its code is ${store.storeCode}`;
  }
  // Only a code shows that this is the same store with a new sticker, and not another branch.
  if (!details.storeCode && details.jpqrId && store?.jpqrId && store.jpqrId !== details.jpqrId) {
    return `has another JPQR id than ${store.name} (${store.storeCode}). Give its store code, or a new branch its own address`;
  }
  if (jpqrHolder && jpqrHolder !== store) {
    return `has the JPQR id of ${jpqrHolder.name} (${jpqrHolder.storeCode})`;
  }
  return undefined;
}

/** Without a code, a store whose address changed cannot be told from a new branch. */
function findPossibleMoves(added: ListedStore[], unlisted: KnownStore[]): Remark[] {
  const byName = indexBy(unlisted, ({ name }) => comparable(name));
  return added.flatMap(({ row, details }) => {
    const [namesake] = byName.get(comparable(details.name)) ?? [];
    if (!namesake) return [];
    const text = `is new, but has the name of store ${namesake.storeCode}, which is not in the list`;
    return { row, text };
  });
}

/** Compares only what the list has a column for. */
function nameAndPlace({ name, address, area }: StoreDetails, { columns }: StoreList): string {
  const place = columns.has('address') ? address : columns.has('area') ? area : undefined;
  return `${comparable(name)}\n${comparable(place ?? '')}`;
}

/** Two codes that a payer would type alike are one code. */
function codeKey(storeCode = ''): string {
  return comparable(storeCode).replace(/[-,]/g, '');
}

function comparable(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[‐-―−ー]/g, '-')
    .replace(/〜/g, '~');
}

function indexBy<Key>(
  stores: KnownStore[],
  keyOf: (store: KnownStore) => Key | undefined,
): Map<Key | undefined, KnownStore[]> {
  const index = new Map<Key | undefined, KnownStore[]>();
  for (const store of stores) {
    const key = keyOf(store);
    if (key !== undefined && !index.get(key)?.push(store)) index.set(key, [store]);
  }
  return index;
}

const byRow = (a: Remark, b: Remark): number => a.row - b.row;
