import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import {PgDialect} from 'drizzle-orm/pg-core';
import {formatIsoTimestamp} from '../../db/columns.ts';
import type {ItemType} from '../../db/schema/library.ts';
import {openEvents, SHARED_ITEM_SQL} from '../../db/schema/shares.ts';
import {buildSearchKey} from '../../db/searchKey.ts';
import type {Dependencies} from '../../dependencies.ts';
import {parseCursor, splitPage} from '../../http/cursor.ts';
import {createShareNotFoundError} from './errors.ts';
import {presentProgress, PROGRESS_COLUMNS_SQL, type ProgressColumns} from './progress.ts';
import type {Share, ShareDetail, ShareListQuery, SharePage} from './schemas.ts';
import {composeShareText} from './shareText.ts';

const PAGE_SIZE = 30;
const MAX_EVENT_COUNT = 50;

/** Adds a share's `items` and `versions` rows, where they still exist. */
export const SHARE_CONTENT_JOINS_SQL = `
  left join items on ${SHARED_ITEM_SQL}
  left join versions on versions.id = shares.version_id`;

/** The current body of a share's version, or of the item's first version if that was deleted. */
export const SHARE_BODY_SQL = `coalesce(versions.body, (
  select body from versions where item_id = items.id order by sort_index limit 1))`;

export const LIST_FILTERS_SQL: Record<ShareListQuery['filter'], string> = {
  all: 'true',
  opened: 'first_opened_at is not null',
  needs_follow_up: 'first_opened_at is not null and followed_up_at is null',
};

/** A user who left the item's team sees only the title that its link shows. */
const ITEM_TITLE_SQL = `case
  when items.team_id = (select team_id from memberships where user_id = $1 and status = 'active')
  then items.title else coalesce(items.recipient_title, items.title) end`;

/** Plain SQL, because Drizzle takes longer to map a page's rows than PostgreSQL to find them. */
const SELECT_SHARES_SQL = `
  select ${PROGRESS_COLUMNS_SQL}, slug, recipient_name as "recipientName", channel,
    ${formatIsoTimestamp('created_at')} as "createdAt",
    ${formatIsoTimestamp('converted_at')} as "convertedAt",
    items.id as "itemId", ${ITEM_TITLE_SQL} as title, items.type,
    items.duration_sec as "durationSec",
    versions.id as "versionId", ${SHARE_BODY_SQL} as body
  from shares ${SHARE_CONTENT_JOINS_SQL}`;

type SelectedShare = ProgressColumns &
  Pick<Share, 'slug' | 'recipientName' | 'channel' | 'createdAt' | 'convertedAt'> & {
    itemId: string | null;
    title: string;
    type: ItemType;
    durationSec: number | null;
    versionId: string | null;
    body: string | null;
  };

function presentShare(row: SelectedShare, publicUrl: string): Share {
  const url = `${publicUrl}/s/${row.slug}`;
  return Object.assign(presentProgress(row), {
    itemId: row.itemId,
    versionId: row.versionId,
    item: row.itemId ? {title: row.title, type: row.type, durationSec: row.durationSec} : null,
    slug: row.slug,
    url,
    text: composeShareText(row.body, row.recipientName, url),
    recipientName: row.recipientName,
    channel: row.channel,
    createdAt: row.createdAt,
    followedUpAt: row.followedUpAt,
    convertedAt: row.convertedAt,
  });
}

/**
 * `clauses` follow the joins, and `values` start with the user's ID. A statement with a `name` is
 * prepared once for each connection.
 */
export async function selectShares(
  {config, pool}: Dependencies,
  {name, clauses, values}: {name?: string; clauses: string; values: unknown[]},
): Promise<Share[]> {
  const text = `${SELECT_SHARES_SQL} ${clauses}`;
  const {rows} = await pool.query<SelectedShare>({name, text, values});
  return rows.map(row => presentShare(row, config.PUBLIC_URL));
}

export async function findShare(
  dependencies: Dependencies,
  userId: string,
  shareId: string,
): Promise<Share | undefined> {
  const [share] = await selectShares(dependencies, {
    name: 'find_share',
    clauses: 'where user_id = $1 and shares.id = $2',
    values: [userId, shareId],
  });
  return share;
}

export function filterHumanOpens(shareId: string): SQL | undefined {
  return and(eq(openEvents.shareId, shareId), eq(openEvents.userAgentClass, 'human'));
}

export async function getShare(
  dependencies: Dependencies,
  userId: string,
  shareId: string,
): Promise<ShareDetail> {
  const share = await findShare(dependencies, userId, shareId);
  if (!share) {
    throw createShareNotFoundError(shareId);
  }
  const events = await dependencies.database
    .select()
    .from(openEvents)
    .where(filterHumanOpens(shareId))
    .orderBy(desc(openEvents.openedAt))
    .limit(MAX_EVENT_COUNT);
  return {...share, events};
}

const SEARCH_KEY_SQL = new PgDialect().sqlToQuery(buildSearchKey(sql.raw('$5::text'))).sql;

/** The position before every share. */
const FIRST_PAGE_CURSOR = ['infinity', '00000000-0000-0000-0000-000000000000'];

const NEWEST_FIRST_SQL = 'order by created_at desc, shares.id desc';

function selectPage(
  dependencies: Dependencies,
  userId: string,
  {filter, search, cursor}: ShareListQuery,
): Promise<Share[]> {
  const conditions = `user_id = $1 and (created_at, shares.id) < ($2, $3) and ${LIST_FILTERS_SQL[filter]}`;
  // With the limit as a parameter, the plan follows the index even if most users have few shares.
  const values = [userId, ...(cursor ? parseCursor(cursor) : FIRST_PAGE_CURSOR), PAGE_SIZE + 1];
  if (!search) {
    const clauses = `where ${conditions} ${NEWEST_FIRST_SQL} limit $4`;
    return selectShares(dependencies, {name: `list_shares ${filter}`, clauses, values});
  }
  // The subquery reads only the index. `strpos`, unlike `like`, gives `%` and `_` no meaning.
  const clauses = `where shares.id = any(array(
    select id from shares
    where ${conditions} and strpos(recipient_search_key, ${SEARCH_KEY_SQL}) > 0
    ${NEWEST_FIRST_SQL} limit $4)) ${NEWEST_FIRST_SQL}`;
  return selectShares(dependencies, {clauses, values: [...values, search]});
}

export async function listShares(
  dependencies: Dependencies,
  userId: string,
  query: ShareListQuery,
): Promise<SharePage> {
  const {page, nextCursor} = splitPage(await selectPage(dependencies, userId, query), PAGE_SIZE);
  return {shares: page, nextCursor};
}
