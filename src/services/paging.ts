import type {PathsByMethod} from './generated/paths';

/** The `infiniteQueryOptions` of every list that the server pages with `cursor` and `nextCursor`. */
export const cursorPagingOptions = {
  initialPageParam: null,
  getNextPageParam: (page: {nextCursor: string | null}) => page.nextCursor,
};

/** Returns the `query` of such a list. Its argument becomes the query string. */
export function createPageQuery(url: PathsByMethod['GET']): (page: {
  queryArg: object | void;
  pageParam: string | null;
}) => {
  url: PathsByMethod['GET'];
  params: Record<string, unknown>;
} {
  return ({queryArg, pageParam}) => ({url, params: {...queryArg, cursor: pageParam}});
}
