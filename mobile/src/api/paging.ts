import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread into `useInfiniteQuery` for a route that returns `{ items, nextCursor }`. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: <Result extends Page<unknown>>(page: Result): string | null => page.nextCursor,
};

/** Use as `select`, so that the query's `data` is one array. */
export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

const MAX_PAGE_SIZE = 100;

/** For a short list that the app sorts or groups as a whole. */
export async function fetchAllPages<Item>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
