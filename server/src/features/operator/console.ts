import pg from 'pg';
import { excelCsv } from '../../formats/outputFiles';
import type { Operator } from './Operator';

export type OutputFormat = 'table' | 'csv' | 'json';

const { BOOL, INT2, INT4, INT8, NUMERIC } = pg.types.builtins;
const wideCharacters = /[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff！-｠￠-￦]/g;

/** Everything but numbers and booleans stays as PostgreSQL writes it, so times stay Japanese. */
const asWritten: pg.CustomTypesConfig = {
  getTypeParser: (type: typeof BOOL) => {
    if (type === BOOL) return (text: string) => text === 't';
    return [INT2, INT4, INT8, NUMERIC].includes(type) ? Number : String;
  },
};

/** Runs one statement, commits it, and gives its result as text to print. */
export async function runStatement(
  operator: Operator,
  sql: string,
  format: OutputFormat,
): Promise<Iterable<string> | AsyncIterable<Buffer>> {
  const { command, rowCount, fields, rows } = await operator.transaction('write', () =>
    operator.statement(sql, asWritten),
  );
  const names = fields.map(({ name }) => name);
  if (format === 'json') {
    const objects = rows.map((row) => Object.fromEntries(names.map((name, at) => [name, row[at]])));
    return [`${JSON.stringify(objects, null, 2)}\n`];
  }
  if (names.length === 0) return [`${[command, rowCount].join(' ').trim()}\n`];
  return format === 'csv' ? excelCsv([names, ...rows]) : table(names, rows);
}

function* table(names: string[], rows: unknown[][]): Generator<string> {
  const body = rows.map((row) => row.map(oneLine));
  const widths = names.map((name, at) =>
    body.reduce((widest, row) => Math.max(widest, widthOf(row[at])), widthOf(name)),
  );
  for (const row of [names, widths.map((width) => '-'.repeat(width)), ...body]) {
    const padded = widths.map((width, at) => row[at] + ' '.repeat(width - widthOf(row[at])));
    yield `${padded.join('  ').trimEnd()}\n`;
  }
  yield `(${rows.length} ${rows.length === 1 ? 'row' : 'rows'})\n`;
}

/** A member chooses their own name, so it must not be able to steer the terminal. */
function oneLine(value: unknown): string {
  return [value].join().replace(/\p{Cc}/gu, ' ');
}

function widthOf(text = ''): number {
  return text.replace(wideCharacters, '  ').length;
}
