import {count, desc, eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {items} from '../../db/schema/library.ts';
import {isSharedItem, shares} from '../../db/schema/shares.ts';
import {countWhere} from './activityCounts.ts';
import {calculatePercent} from './percent.ts';
import type {ItemStats} from './schemas.ts';
import {
  clickedCountColumn,
  filterShares,
  openedCountColumn,
  type TeamPeriod,
} from './teamPeriod.ts';

export async function listItemStats(database: Database, period: TeamPeriod): Promise<ItemStats[]> {
  const isWatched = sql`${shares.maxWatchPct} > 0`;
  const isRead = sql`${shares.viewedPageCount} > 0`;
  const counts = database
    .select({
      itemId: items.id,
      shareCount: count().as('share_count'),
      openedCount: openedCountColumn,
      clickedCount: clickedCountColumn,
      watchedCount: countWhere(isWatched).as('watched_count'),
      averageWatchPct: sql<
        number | null
      >`round(avg(${shares.maxWatchPct}) filter (where ${isWatched}))::int`.as('average_watch_pct'),
      readCount: countWhere(isRead).as('read_count'),
      averageViewedPageCount: sql<
        number | null
      >`round(avg(${shares.viewedPageCount}) filter (where ${isRead}))::int`.as(
        'average_viewed_page_count',
      ),
    })
    .from(shares)
    .leftJoin(items, isSharedItem)
    .where(filterShares(period))
    .groupBy(items.id)
    .as('counts');

  const rows = await database
    .select({
      itemId: counts.itemId,
      title: sql<string>`coalesce(${items.title}, 'Removed items')`,
      type: items.type,
      shareCount: counts.shareCount,
      openedCount: counts.openedCount,
      clickedCount: counts.clickedCount,
      watchedCount: counts.watchedCount,
      averageWatchPct: counts.averageWatchPct,
      readCount: counts.readCount,
      averageViewedPageCount: counts.averageViewedPageCount,
      pageCount: items.pageCount,
    })
    .from(counts)
    .leftJoin(items, eq(items.id, counts.itemId))
    .orderBy(desc(counts.shareCount), items.title, items.id);
  return rows.map(row => ({
    ...row,
    openRatePct: calculatePercent(row.openedCount, row.shareCount),
    clickRatePct: calculatePercent(row.clickedCount, row.shareCount),
    watchRatePct: row.type === 'video' ? calculatePercent(row.watchedCount, row.shareCount) : null,
    readRatePct: row.type === 'pdf' ? calculatePercent(row.readCount, row.shareCount) : null,
  }));
}
