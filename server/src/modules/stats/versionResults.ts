import {count, inArray} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {shares} from '../../db/schema/shares.ts';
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
    second.openedCount / second.shareCount - first.openedCount / first.shareCount
  );
}

/** Ranks by conversion rate, then open rate. It needs two samples of `MIN_SAMPLE_SIZE`, and no tie. */
function findBestVersionId(versions: VersionCounts[]): string | undefined {
  const [first, second] = versions
    .filter(version => version.shareCount >= MIN_SAMPLE_SIZE)
    .sort(compareRates);
  return first && second && compareRates(first, second) !== 0 ? first.versionId : undefined;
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
      conversionCount: count(shares.convertedAt),
    })
    .from(shares)
    .where(inArray(shares.versionId, versionIds))
    .groupBy(shares.versionId);
  const versions = item.versions.map(({id, label}) => {
    const row = rows.find(({versionId}) => versionId === id);
    const {shareCount = 0, openedCount = 0, conversionCount = 0} = row ?? {};
    return {versionId: id, label, shareCount, openedCount, conversionCount};
  });
  const bestVersionId = findBestVersionId(versions);
  return {
    versions: versions.map(version => ({...version, isBest: version.versionId === bestVersionId})),
  };
}
