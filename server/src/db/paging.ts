import type { Page } from '#contract/routes/route';

/** Asks for one item more than the limit, to learn whether there is another page. */
export async function readPage<Result extends { items: { id: string }[] }>(
  limit: number,
  read: (count: number) => Promise<Result>,
): Promise<Result & Page<Result['items'][number]>> {
  const result = await read(limit + 1);
  const items = result.items.slice(0, limit);
  const hasMore = result.items.length > limit;
  return { ...result, items, nextCursor: (hasMore ? items.at(-1)?.id : null) ?? null };
}
