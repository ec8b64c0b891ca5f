import {and, desc, eq, inArray, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {defineFlatQuery, type FlatQuery} from '../../db/defineFlatQuery.ts';
import {isSentShare, shares} from '../../db/schema/shares.ts';
import {buildSearchKey} from '../../db/searchKey.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {parseCursor, splitPage} from '../../http/cursor.ts';
import {presentShares, selectShares, shareFilters, type StoredShare} from './queries.ts';
import type {ShareListQuery, SharePage} from './schemas.ts';

const PAGE_SIZE = 30;

/** The position before every share. */
const FIRST_PAGE_CURSOR = ['infinity', '00000000-0000-0000-0000-000000000000'];

type ShareFilter = ShareListQuery['filter'];

const newestFirst = [desc(shares.createdAt), desc(shares.id)];

function filterPage(filter: ShareFilter): SQL | undefined {
  return and(
    eq(shares.userId, sql.placeholder('userId')),
    sql`(${shares.createdAt}, ${shares.id}) < (${sql.placeholder('createdAt')}, ${sql.placeholder('id')})`,
    isSentShare,
    shareFilters[filter],
  );
}

function definePageQuery(filter: ShareFilter): FlatQuery<StoredShare> {
  return defineFlatQuery(`list_shares_${filter}`, database =>
    selectShares(database)
      .where(filterPage(filter))
      .orderBy(...newestFirst)
      .limit(PAGE_SIZE + 1),
  );
}

const pageQueries: Record<ShareFilter, FlatQuery<StoredShare>> = {
  all: definePageQuery('all'),
  opened: definePageQuery('opened'),
  needs_follow_up: definePageQuery('needs_follow_up'),
};

function searchShares(
  database: Database,
  filter: ShareFilter,
  search: string,
  values: Record<string, unknown>,
): Promise<StoredShare[]> {
  // `strpos`, unlike `like`, gives `%` and `_` no meaning.
  const matchesName = sql`strpos(${shares.recipientSearchKey}, ${buildSearchKey(sql`${search}::text`)}) > 0`;
  // The subquery reads only the index.
  const matchingIds = database
    .select({id: shares.id})
    .from(shares)
    .where(and(filterPage(filter), matchesName))
    .orderBy(...newestFirst)
    .limit(PAGE_SIZE + 1);
  return selectShares(database)
    .where(inArray(shares.id, matchingIds))
    .orderBy(...newestFirst)
    .execute(values);
}

export async function listShares(
  dependencies: Dependencies,
  caller: MemberCaller,
  {filter, search, cursor}: ShareListQuery,
): Promise<SharePage> {
  const {database, pool} = dependencies;
  const [createdAt, id] = cursor ? parseCursor(cursor) : FIRST_PAGE_CURSOR;
  const values = {userId: caller.user.id, createdAt, id};
  const rows = search
    ? await searchShares(database, filter, search, values)
    : await pageQueries[filter](pool, values);
  const {page, nextCursor} = splitPage(rows, PAGE_SIZE);
  return {shares: await presentShares(dependencies, caller, page), nextCursor};
}
