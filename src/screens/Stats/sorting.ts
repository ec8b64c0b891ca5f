import type {ActivityCounts, ItemStats, MemberStats} from '../../services/generated/api';

export interface MemberSort {
  key: 'displayName' | keyof ActivityCounts;
  isDescending: boolean;
}

export type ItemSortKey = 'shareCount' | 'openRatePct' | 'watchRatePct';

const collator = new Intl.Collator();

/** Another press on the sorted column reverses it. Names start at A, and counts at the highest. */
export function toggleMemberSort(sort: MemberSort, key: MemberSort['key']): MemberSort {
  return {key, isDescending: key === sort.key ? !sort.isDescending : key !== 'displayName'};
}

export function sortMembers(
  members: MemberStats[],
  {key, isDescending}: MemberSort,
): MemberStats[] {
  const direction = isDescending ? -1 : 1;
  return [...members].sort((first, second) =>
    key === 'displayName'
      ? direction * collator.compare(first[key], second[key])
      : direction * (first[key] - second[key]),
  );
}

/** Highest first. Of equal rates the larger sample leads, and items without the rate come last. */
export function sortItems(items: ItemStats[], key: ItemSortKey): ItemStats[] {
  return [...items].sort(
    (first, second) =>
      (second[key] ?? -1) - (first[key] ?? -1) || second.shareCount - first.shareCount,
  );
}
