import type {NextPage} from '@shared/components/SectionedCardList';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface InfiniteQueryResult {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
}

/** The `infiniteQueryOptions` of every list. The code generator emits no infinite query. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

export function buildNextPage(result: InfiniteQueryResult): NextPage {
  return {
    isLoading: result.isFetchingNextPage,
    hasError: result.isFetchNextPageError,
    loadPage() {
      if (result.hasNextPage && !result.isFetching) {
        result.fetchNextPage();
      }
    },
  };
}

export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
