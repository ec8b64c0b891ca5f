import {and, count, eq, gt, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../../db/client.ts';
import {shares} from '../../db/schema/shares.ts';
import {limits} from '../../limits.ts';
import {getItem} from '../library/queries.ts';
import {filterShares, type TeamPeriod} from './teamPeriod.ts';

const WATCH_THRESHOLDS_PCT = [10, 20, 30, 40, 50, 60, 70, 80, 90, 100];

export const itemRetentionSchema = z
  .object({
    viewerCount: z.int().describe('How many shares had any of the video played, or a page read'),
    viewerCounts: z
      .array(z.int())
      .describe(
        'For a video, how many watched at least 10%, 20% and so on. For a PDF, how many saw each page',
      ),
  })
  .meta({id: 'ItemRetention'});

type ItemRetention = z.output<typeof itemRetentionSchema>;

async function getVideoRetention(
  database: Database,
  filter: SQL | undefined,
): Promise<ItemRetention> {
  const groups = await database
    .select({watchPct: shares.maxWatchPct, shareCount: count()})
    .from(shares)
    .where(and(filter, gt(shares.maxWatchPct, 0)))
    .groupBy(shares.maxWatchPct);
  const countViewers = (minPct: number): number =>
    groups.reduce((total, group) => total + (group.watchPct >= minPct ? group.shareCount : 0), 0);
  return {viewerCount: countViewers(1), viewerCounts: WATCH_THRESHOLDS_PCT.map(countViewers)};
}

/** Leaves out the readers of an earlier file with another number of pages. */
async function getPdfRetention(
  database: Database,
  filter: SQL | undefined,
  pageCount: number,
): Promise<ItemRetention> {
  const isReader = and(filter, eq(shares.pageCount, pageCount));
  const pageViews = database
    .select({pageNumber: sql<number>`unnest(${shares.viewedPageNumbers})`.as('page_number')})
    .from(shares)
    .where(isReader)
    .as('page_views');
  const pages = await database
    .select({pageNumber: pageViews.pageNumber, shareCount: count()})
    .from(pageViews)
    .groupBy(({pageNumber}) => pageNumber);
  const countsByPageNumber = new Map(pages.map(page => [page.pageNumber, page.shareCount]));
  return {
    viewerCount: await database.$count(shares, isReader),
    viewerCounts: Array.from(
      {length: Math.min(pageCount, limits.inlinePdfPages)},
      (_, index) => countsByPageNumber.get(index + 1) ?? 0,
    ),
  };
}

/** Describes the item's shares that were sent in `period`. Other types have no viewers. */
export async function getItemRetention(
  database: Database,
  period: TeamPeriod,
  itemId: string,
): Promise<ItemRetention> {
  const {type, pageCount} = await getItem(database, period.teamId, itemId);
  const filter = and(filterShares(period), eq(shares.itemId, itemId));
  return type === 'video'
    ? getVideoRetention(database, filter)
    : getPdfRetention(database, filter, pageCount ?? 0);
}
