import {and, desc, eq, isNotNull, isNull, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {selectIsoTimestamp} from '../../db/columns.ts';
import {items, versions} from '../../db/schema/library.ts';
import {isSharedItem, openEvents, shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {listClicks} from './clicks.ts';
import {createShareNotFoundError} from './errors.ts';
import {presentShare} from './presentShare.ts';
import {progressColumns} from './progress.ts';
import type {Share, ShareDetail, ShareListQuery} from './schemas.ts';
import {isSharedVersion, shareBody} from './shareBody.ts';

const MAX_EVENT_COUNT = 50;

export const shareFilters: Record<ShareListQuery['filter'], SQL | undefined> = {
  all: undefined,
  opened: isNotNull(shares.firstOpenedAt),
  needs_follow_up: and(
    isNotNull(shares.firstOpenedAt),
    isNull(shares.followedUpAt),
    isNull(shares.conversionId),
  ),
};

export const shareColumns = {
  ...progressColumns,
  slug: shares.slug,
  contactId: shares.contactId,
  recipientName: shares.recipientName,
  channel: shares.channel,
  isSent: shares.isSent,
  createdAt: selectIsoTimestamp(shares.createdAt),
  convertedAt: selectIsoTimestamp(shares.convertedAt),
};

export const sharedItemColumns = {
  id: items.id,
  teamId: items.teamId,
  title: items.title,
  recipientTitle: items.recipientTitle,
  type: items.type,
  durationSec: items.durationSec,
  pageCount: items.pageCount,
};

/** Starts a query whose rows `presentShare` accepts. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the row type
export function selectShares(database: Database) {
  return database
    .select({...shareColumns, item: sharedItemColumns, versionId: versions.id, body: shareBody})
    .from(shares)
    .leftJoin(items, isSharedItem)
    .leftJoin(versions, isSharedVersion);
}

export async function findShare(
  {config, database}: Dependencies,
  caller: MemberCaller,
  shareId: string,
): Promise<Share | undefined> {
  const [row] = await selectShares(database).where(
    and(eq(shares.userId, caller.user.id), eq(shares.id, shareId)),
  );
  return row && presentShare(config, caller, row);
}

export function filterHumanOpens(shareId: string): SQL | undefined {
  return and(eq(openEvents.shareId, shareId), eq(openEvents.userAgentClass, 'human'));
}

export async function getShare(
  dependencies: Dependencies,
  caller: MemberCaller,
  shareId: string,
): Promise<ShareDetail> {
  const share = await findShare(dependencies, caller, shareId);
  if (!share) {
    throw createShareNotFoundError(shareId);
  }
  const events = await dependencies.database
    .select()
    .from(openEvents)
    .where(filterHumanOpens(shareId))
    .orderBy(desc(openEvents.openedAt))
    .limit(MAX_EVENT_COUNT);
  return {...share, events, clicks: await listClicks(dependencies.database, shareId)};
}
