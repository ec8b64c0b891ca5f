import type {ActivityCounts, ItemStats} from '../../services/generated/api';

export interface MemberSort {
  key: 'displayName' | keyof ActivityCounts;
  isDescending: boolean;
}

export type ItemSortKey = 'shareCount' | 'openRatePct' | 'clickRatePct' | 'watchRatePct';

/** Another press on the sorted column reverses it. Names start at A, and counts at the highest. */
export function toggleMemberSort(sort: MemberSort, key: MemberSort['key']): MemberSort {
  return {key, isDescending: key === sort.key ? !sort.isDescending : key !== 'displayName'};
}

/** Highest first. Of equal rates the larger sample leads, and items without the rate come last. */
export function sortItems(items: ItemStats[], key: ItemSortKey): ItemStats[] {
  return [...items].sort(
    (first, second) =>
      (second[key] ?? -1) - (first[key] ?? -1) || second.shareCount - first.shareCount,
  );
}
