import partition from 'lodash/partition.js';
import type { ImportPlan } from './plan';
import type { Remark, StoreList } from './storeList';

const maxRemarksShown = 50;
/** These decide where money goes. */
const moneyFields = ['account', 'jpqrId'];

export function describeColumns({ sheet, header, columns, stores }: StoreList): string[] {
  const mapped = new Set(columns.values());
  const column = (index: number): string =>
    `column ${index + 1}${header?.cells[index] ? ` ${JSON.stringify(header.cells[index])}` : ''}`;
  const unused = (header?.cells ?? []).flatMap((heading, index) =>
    heading && !mapped.has(index) ? column(index) : [],
  );
  const [first] = stores;
  return [
    ...(sheet ? [`Sheet "${sheet}".`] : []),
    header ? `Row ${header.number} is the header.` : 'There is no header.',
    ...[...columns].map(([field, index]) => `  ${field.padEnd(13)} ← ${column(index)}`),
    ...(unused.length > 0 ? [`  Not imported: ${unused.join(', ')}`] : []),
    ...(first ? [`The first store is ${first.details.name}, in row ${first.row}.`] : []),
  ];
}

export function describeRemarks(remarks: Remark[], max = maxRemarksShown): string[] {
  const more = remarks.length - max;
  return [
    ...remarks.slice(0, max).map(({ row, text }) => `Row ${row} ${text}`),
    ...(more > 0 ? [`…and ${more} more rows`] : []),
  ];
}

/** Names each changed field, so that a new payout account does not pass unseen. */
export function describePlan(plan: ImportPlan): string[] {
  const { added, changed, unchanged, unlisted, notes } = plan;
  const changes = changed.map(({ row, store, fields }) => ({
    row,
    fields,
    text: `changes ${store.name} (${store.storeCode}): ${fields.join(', ')}`,
  }));
  const [moneyChanges, otherChanges] = partition(changes, ({ fields }) =>
    fields.some((field) => moneyFields.includes(field)),
  );
  return [
    ...describeRemarks(notes),
    ...describeRemarks(otherChanges),
    ...describeRemarks(moneyChanges, Infinity),
    `${added.length} added, ${changed.length} changed, ${unchanged} unchanged.`,
    ...(unlisted > 0 ? [`Stores that are not in this list stay as they are: ${unlisted}.`] : []),
  ];
}
