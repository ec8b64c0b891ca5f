import {and, eq, inArray, isNotNull} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {items} from '../../db/schema/library.ts';
import {isSharedItem, openEvents, shares, type ShareRow} from '../../db/schema/shares.ts';
import type {LockOption} from './createShareBatcher.ts';
import {progressColumns, type ProgressColumns} from './progress.ts';
import {filterHumanOpens} from './queries.ts';

export interface ReadingReport {
  slug: string;
  pageNumbers: number[];
  /** Of the file that the page showed, which the leader may have replaced since. */
  pageCount: number;
  openId: string;
}

/** `share` is set only if the report added a page. */
export interface WrittenReading {
  share?: ProgressColumns & {userId: string};
}

type Reading = Pick<ShareRow, 'viewedPageNumbers' | 'pageCount'>;

/** A different `pageCount` means another file, whose pages are counted anew. */
export function mergeReadings(
  earlier: Reading,
  later: Reading,
): Reading & {viewedPageCount: number} {
  const keptNumbers = earlier.pageCount === later.pageCount ? earlier.viewedPageNumbers : [];
  const pageNumbers = new Set([...(keptNumbers ?? []), ...(later.viewedPageNumbers ?? [])]);
  return {
    viewedPageNumbers: [...pageNumbers].sort((first, second) => first - second),
    viewedPageCount: pageNumbers.size,
    pageCount: later.pageCount,
  };
}

/** Returns what the share's remaining human opens read. Call it with the share's lock. */
export async function recomputeReading(
  transaction: Database,
  shareId: string,
): Promise<ReturnType<typeof mergeReadings>> {
  const events = await transaction
    .select({viewedPageNumbers: openEvents.viewedPageNumbers, pageCount: openEvents.pageCount})
    .from(openEvents)
    .where(and(filterHumanOpens(shareId), isNotNull(openEvents.pageCount)))
    .orderBy(openEvents.openedAt);
  return events.reduce(mergeReadings, {
    viewedPageNumbers: null,
    viewedPageCount: 0,
    pageCount: null,
  });
}

/** A report whose open was removed, or is a scanner's, changes nothing. */
async function writeReading(
  transaction: Database,
  shareId: string,
  {pageNumbers, pageCount, openId}: ReadingReport,
): Promise<WrittenReading> {
  const [row] = await transaction
    .select({share: shares, event: openEvents})
    .from(openEvents)
    .innerJoin(shares, eq(shares.id, openEvents.shareId))
    .innerJoin(items, and(isSharedItem, eq(items.type, 'pdf')))
    .where(and(eq(openEvents.id, openId), filterHumanOpens(shareId)));
  if (!row) {
    return {};
  }
  const reading = {viewedPageNumbers: pageNumbers, pageCount};
  const eventReading = mergeReadings(row.event, reading);
  if (eventReading.viewedPageCount === row.event.viewedPageCount) {
    return {};
  }
  await transaction.update(openEvents).set(eventReading).where(eq(openEvents.id, openId));
  const updatedShares = await transaction
    .update(shares)
    .set(mergeReadings(row.share, reading))
    .where(eq(shares.id, shareId))
    .returning({...progressColumns, userId: shares.userId});
  return {share: getOnlyRow(updatedShares)};
}

/** Adds each report's pages to its open and share. A slug that is unknown or skipped has no result. */
export function writeReadings(
  database: Database,
  reports: ReadingReport[],
  lockOption: LockOption,
): Promise<(WrittenReading | undefined)[]> {
  return database.transaction(async transaction => {
    const lockedShares = await transaction
      .select({id: shares.id, slug: shares.slug})
      .from(shares)
      .where(
        inArray(
          shares.slug,
          reports.map(report => report.slug),
        ),
      )
      .for('no key update', lockOption ? {skipLocked: true} : {});
    const results: (WrittenReading | undefined)[] = [];
    for (const report of reports) {
      const share = lockedShares.find(({slug}) => slug === report.slug);
      results.push(share && (await writeReading(transaction, share.id, report)));
    }
    return results;
  });
}
