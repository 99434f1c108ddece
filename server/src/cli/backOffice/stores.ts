import type { Command } from 'commander';
import { fields, parseMapping } from '../../features/storeImport/columns';
import {
  describeColumns,
  describePlan,
  describeRemarks,
} from '../../features/storeImport/describe';
import { repeated, rowNumber } from './arguments';
import { asOperator } from './asOperator';

interface Options {
  map?: string[];
  sheet?: string;
  headerRow?: number;
  dryRun?: boolean;
}

export function addStoresCommand(program: Command): void {
  program
    .command('stores')
    .description('import a list of stores')
    .command('import')
    .description('add and update stores from a list: all rows, or none')
    .argument('<file>', '.xlsx, or CSV in UTF-8 or Shift_JIS')
    .option('--map <field=column,...>', 'a column is a heading, a number or a letter', repeated)
    .option('--sheet <name>', 'the sheet of a workbook')
    .option('--header-row <number>', 'the row of the headings, or 0 if there is none', rowNumber)
    .option('--dry-run', 'say what would change, and change nothing')
    .addHelpText('after', `\nFields: ${fields.join(', ')}\nExample: --map name=2,address=所在地`)
    .action(importList);
}

async function importList(file: string, { map = [], dryRun, ...options }: Options): Promise<void> {
  const { readStoreList } = await import('../../features/storeImport/storeList');
  const { importStores } = await import('../../features/storeImport/importStores');

  const list = await readStoreList(file, { ...options, mapping: parseMapping(map) });
  console.log(describeColumns(list).join('\n'));
  const plan = await asOperator((operator) =>
    importStores(operator, list, {
      dryRun,
      onProgress: (written, total) => console.error(`${written} of ${total} stores…`),
    }),
  );

  if (plan.problems.length > 0) {
    throw new Error(['Nothing was imported.', ...describeRemarks(plan.problems)].join('\n'));
  }
  console.log(describePlan(plan).join('\n'));
  if (dryRun) console.log('This was a dry run: nothing was saved.');
}
