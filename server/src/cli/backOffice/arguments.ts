import { InvalidArgumentError } from 'commander';
import { calendarDate } from '#contract/fields';

/** Takes 2030-04-09 or 2030/4/9. PostgreSQL alone would also guess at 04/09/2030. */
export function day(typed: string): string {
  const parts = typed.normalize('NFKC').split(/[-/]/);
  const { data } = calendarDate.safeParse(parts.map((part) => part.padStart(2, '0')).join('-'));
  if (!data) throw new InvalidArgumentError('Write a day as 2030-04-09.');
  return data;
}

export function rowNumber(typed: string): number {
  if (!/^\d+$/.test(typed)) throw new InvalidArgumentError('Write a whole number.');
  return Number(typed);
}

export function repeated(typed: string, earlier: string[] = []): string[] {
  return [...earlier, typed];
}
