import {and, desc, eq, isNotNull, isNull, sql, type SQL} from 'drizzle-orm';
import {items} from '../../db/schema/library.ts';
import {openEvents, shares} from '../../db/schema/shares.ts';
import {buildSearchKey} from '../../db/searchKey.ts';
import type {Dependencies} from '../../dependencies.ts';
import {filterByCursor, splitPage} from '../../http/cursor.ts';
import {createShareNotFoundError} from './errors.ts';
import {presentProgress} from './progress.ts';
import type {Share, ShareDetail, ShareListQuery, SharePage} from './schemas.ts';
import {composeShareText} from './shareText.ts';

const PAGE_SIZE = 30;
const MAX_EVENT_COUNT = 50;

/** The current body of a share's version, or of the item's first version if that was deleted. */
export const SHARE_BODY_SQL = `(
  select body from versions where versions.item_id = shares.item_id
  order by versions.id = shares.version_id desc, sort_index limit 1)`;

export const listFilters: Record<ShareListQuery['filter'], SQL | undefined> = {
  all: undefined,
  opened: isNotNull(shares.firstOpenedAt),
  needs_follow_up: and(isNotNull(shares.firstOpenedAt), isNull(shares.followedUpAt)),
};

/** Returns the user's shares that match `filter`, newest first. */
export async function selectShares(
  {config, database}: Dependencies,
  userId: string,
  filter: SQL | undefined,
  limit: number,
): Promise<Share[]> {
  const rows = await database
    .select({
      share: shares,
      item: {title: items.title, type: items.type, durationSec: items.durationSec},
      body: sql<string | null>`${sql.raw(SHARE_BODY_SQL)}`,
    })
    .from(shares)
    .leftJoin(items, eq(items.id, shares.itemId))
    .where(and(eq(shares.userId, userId), filter))
    .orderBy(desc(shares.createdAt), desc(shares.id))
    .limit(limit);
  return rows.map(({share, item, body}) => {
    const url = `${config.PUBLIC_URL}/s/${share.slug}`;
    const text = composeShareText(body, share.recipientName, url);
    return {...share, ...presentProgress(share), item, url, text};
  });
}

/** `strpos`, unlike `like`, gives `%` and `_` no special meaning. */
function filterByRecipient(search: string | undefined): SQL | undefined {
  return search
    ? sql`strpos(${shares.recipientSearchKey}, ${buildSearchKey(sql`${search}::text`)}) > 0`
    : undefined;
}

export function filterHumanOpens(shareId: string): SQL | undefined {
  return and(eq(openEvents.shareId, shareId), eq(openEvents.userAgentClass, 'human'));
}

export async function getShare(
  dependencies: Dependencies,
  userId: string,
  shareId: string,
): Promise<ShareDetail> {
  const [share] = await selectShares(dependencies, userId, eq(shares.id, shareId), 1);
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

export async function listShares(
  dependencies: Dependencies,
  userId: string,
  query: ShareListQuery,
): Promise<SharePage> {
  const filter = and(
    listFilters[query.filter],
    filterByRecipient(query.search),
    filterByCursor(shares, query.cursor),
  );
  const rows = await selectShares(dependencies, userId, filter, PAGE_SIZE + 1);
  const {page, nextCursor} = splitPage(rows, PAGE_SIZE);
  return {shares: page, nextCursor};
}
