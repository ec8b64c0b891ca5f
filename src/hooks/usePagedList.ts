import {useMemo} from 'react';

/** The part of an infinite query hook's result that a list needs. */
interface InfiniteQuery<Page> {
  currentData?: {pages: Page[]};
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
  refetch(options?: {refetchCachedPages?: boolean}): PromiseLike<unknown>;
}

export interface PagedList<Row> {
  /** Undefined until the first page for the current argument has loaded. */
  rows: Row[] | undefined;
  /** Why the first page or a refresh failed. Undefined while a request runs. */
  error: unknown;
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
  loadNextPage(): void;
  /** Loads the first page again, and drops the others. */
  refreshList(): PromiseLike<unknown>;
}

/** Adapts an infinite query to `ListBody` and `PagingFooter`. `selectRows` must be stable. */
export function usePagedList<Page, Row>(
  query: InfiniteQuery<Page>,
  selectRows: (page: Page) => Row[],
): PagedList<Row> {
  const {currentData, isFetching, hasNextPage} = query;
  const rows = useMemo(() => currentData?.pages.flatMap(selectRows), [currentData, selectRows]);
  const hasNextPageFailed = query.isFetchNextPageError && !isFetching;
  return {
    rows,
    error: isFetching || hasNextPageFailed ? undefined : query.error,
    hasNextPage: rows !== undefined && hasNextPage,
    hasNextPageFailed,
    loadNextPage() {
      if (rows && hasNextPage) {
        query.fetchNextPage();
      }
    },
    refreshList: () => query.refetch({refetchCachedPages: false}),
  };
}
