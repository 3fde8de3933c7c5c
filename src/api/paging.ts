import type { InfiniteData } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** Spread after a generated `...InfiniteOptions()` to follow `nextCursor`. */
export const cursorPaging = {
  // The generated query function merges an object parameter into the request, so this sends no cursor.
  initialPageParam: {} as never,
  getNextPageParam: (page: Page<unknown>): string | undefined => page.nextCursor ?? undefined,
};

/** The `select` function that joins the loaded pages into one list. */
export function selectItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
