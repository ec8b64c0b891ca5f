import type {ListSharesApiArg, Share, SharePage, ShareProgress} from '../generated/api';

export type ShareFilter = NonNullable<ListSharesApiArg['filter']>;

export interface ShareListArguments {
  filter: ShareFilter;
  search?: string;
}

/** Every loaded page of one list, newest first. */
export interface ShareList extends SharePage {
  /** Events may have been missed, so the next fetch drops the older pages. */
  isStale?: boolean;
}

const filterPredicates: Record<ShareFilter, (share: Share) => boolean> = {
  all: () => true,
  opened: share => share.status !== 'sent',
  needs_follow_up: share => share.needsFollowUp,
};

function isNewer(share: Share, other: Share): boolean {
  return share.createdAt === other.createdAt
    ? share.id > other.id
    : share.createdAt > other.createdAt;
}

/** Replaces the start of `list`, and keeps the older rows if `firstPage` connects to them. */
export function mergeFirstPage(list: ShareList, firstPage: SharePage): ShareList {
  const lastId = firstPage.shares.at(-1)?.id;
  const overlapIndex = list.shares.findIndex(share => share.id === lastId);
  const olderShares = overlapIndex < 0 ? [] : list.shares.slice(overlapIndex + 1);
  if (list.isStale || firstPage.nextCursor === null || olderShares.length === 0) {
    return firstPage;
  }
  return {shares: [...firstPage.shares, ...olderShares], nextCursor: list.nextCursor};
}

/** Ignores `page` if the list no longer ends at the `cursor` that it was requested with. */
export function appendPage(list: ShareList, cursor: string, page: SharePage): ShareList {
  if (list.nextCursor !== cursor) {
    return list;
  }
  const pageIds = new Set(page.shares.map(share => share.id));
  const shares = [...list.shares.filter(share => !pageIds.has(share.id)), ...page.shares];
  return {...list, shares, nextCursor: page.nextCursor};
}

export function applyProgress(shares: Share[], progress: ShareProgress): Share[] {
  return shares.map(share => (share.id === progress.id ? {...share, ...progress} : share));
}

export function removeShare(list: ShareList, shareId: string): ShareList {
  return {...list, shares: list.shares.filter(share => share.id !== shareId)};
}

/** Updates, inserts or removes the row of `share`, as the list's filter requires. */
export function upsertShare(
  list: ShareList,
  {filter, search}: ShareListArguments,
  share: Share,
): ShareList {
  const {shares} = removeShare(list, share.id);
  const wasListed = shares.length < list.shares.length;
  const olderIndex = shares.findIndex(other => isNewer(share, other));
  const isInLoadedRange = olderIndex >= 0 || list.nextCursor === null;
  // Only the server knows whether a name matches `search`.
  if (filterPredicates[filter](share) && (wasListed || (isInLoadedRange && !search))) {
    shares.splice(olderIndex < 0 ? shares.length : olderIndex, 0, share);
  }
  return {...list, shares};
}
