/** The `infiniteQueryOptions` of every list that the server pages with `cursor` and `nextCursor`. */
export const cursorPagingOptions = {
  initialPageParam: null,
  getNextPageParam: (page: {nextCursor: string | null}) => page.nextCursor,
};

/** Returns the `query` of such a list. Its argument becomes the query string. */
export function createPageQuery(url: string): (page: {
  queryArg: object | void;
  pageParam: string | null;
}) => {
  url: string;
  params: Record<string, unknown>;
} {
  return ({queryArg, pageParam}) => ({url, params: {...queryArg, cursor: pageParam}});
}
