import { readFileSync } from 'node:fs';

function sqlBlocks(page: string): string[] {
  const text = readFileSync(new URL(`../../../docs/${page}.md`, import.meta.url), 'utf8');
  return [...text.matchAll(/```sql\n(.*?)```/gs)].map(([, sql]) => sql.trim());
}

export const documentedSql = [...sqlBlocks('operations'), ...sqlBlocks('deployment')];

/** The first example in the docs that has `words`, with its sample values swapped for real ones. */
export function fromManual(words: string, values: Record<string, string> = {}): string {
  const example = documentedSql.find((sql) => sql.includes(words));
  if (!example) throw new Error(`The docs have no example with "${words}"`);
  return example.replace(/'([^']*)'/g, (literal, sample) =>
    sample in values ? `'${values[sample]}'` : literal,
  );
}

export const sampleMember = '12345678';
export const sampleStore = '1234567897';
