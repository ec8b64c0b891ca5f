import {and, count, eq, inArray, isNotNull, isNull} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {activities, isSentShare, shares} from '../../db/schema/shares.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getLibraryScope} from '../../permissions.ts';
import {createItemNotFoundError} from '../library/errors.ts';
import {getItem, isItemInScope} from '../library/queries.ts';
import type {ItemResults, VersionResult} from './schemas.ts';

const MIN_SAMPLE_SIZE = 20;

type VersionCounts = Omit<VersionResult, 'label' | 'isBest'>;

function compareRates(first: VersionCounts, second: VersionCounts): number {
  return (
    second.conversionCount / second.shareCount - first.conversionCount / first.shareCount ||
    second.clickedCount / second.shareCount - first.clickedCount / first.shareCount ||
    second.openedCount / second.shareCount - first.openedCount / first.shareCount
  );
}

/** Ranks by conversion, then tap, then open rate. It needs two samples of `MIN_SAMPLE_SIZE`, and no tie. */
function findBestVersionId(versions: VersionCounts[]): string | undefined {
  const [first, second] = versions
    .filter(version => version.shareCount >= MIN_SAMPLE_SIZE)
    .sort(compareRates);
  return first && second && compareRates(first, second) !== 0 ? first.versionId : undefined;
}

/** By version ID. A conversion that its sender marked after leaving the team is not the team's. */
async function countConversionsAfterLeaving(
  database: Database,
  versionIds: string[],
): Promise<Map<string | null, number>> {
  const rows = await database
    .select({versionId: shares.versionId, conversionCount: count()})
    .from(shares)
    .innerJoin(
      activities,
      and(eq(activities.shareId, shares.id), eq(activities.kind, 'conversion')),
    )
    .where(
      and(
        inArray(shares.versionId, versionIds),
        isSentShare,
        isNotNull(shares.convertedAt),
        isNull(activities.teamId),
      ),
    )
    .groupBy(shares.versionId);
  return new Map(rows.map(row => [row.versionId, row.conversionCount]));
}

export async function getItemResults(
  database: Database,
  caller: MemberCaller,
  itemId: string,
): Promise<ItemResults> {
  const item = await getItem(database, caller.team.id, itemId);
  if (!isItemInScope(item, getLibraryScope(caller.permissions))) {
    throw createItemNotFoundError(itemId);
  }
  const versionIds = item.versions.map(version => version.id);
  // Reads only the columns of `shares_version_index`.
  const rows = await database
    .select({
      versionId: shares.versionId,
      shareCount: count(),
      openedCount: count(shares.firstOpenedAt),
      clickedCount: count(shares.lastClickedAt),
      convertedCount: count(shares.convertedAt),
    })
    .from(shares)
    .where(and(inArray(shares.versionId, versionIds), isSentShare))
    .groupBy(shares.versionId);
  const excludedCounts = await countConversionsAfterLeaving(database, versionIds);
  const versions = item.versions.map(({id, label}) => {
    const row = rows.find(({versionId}) => versionId === id);
    const {shareCount = 0, openedCount = 0, clickedCount = 0, convertedCount = 0} = row ?? {};
    const conversionCount = convertedCount - (excludedCounts.get(id) ?? 0);
    return {versionId: id, label, shareCount, openedCount, clickedCount, conversionCount};
  });
  const bestVersionId = findBestVersionId(versions);
  return {
    versions: versions.map(version => ({...version, isBest: version.versionId === bestVersionId})),
  };
}
