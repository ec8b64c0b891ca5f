import type {ShareRow} from '../../db/schema/shares.ts';
import {groupBy} from '../../groupBy.ts';
import type {FollowUp} from './schemas.ts';

interface FollowUpCandidate extends Pick<
  ShareRow,
  | 'id'
  | 'recipientName'
  | 'recipientSearchKey'
  | 'openCount'
  | 'maxWatchPct'
  | 'lastOpenedAt'
  | 'followedUpAt'
  | 'convertedAt'
  | 'dismissedAt'
> {
  itemTitle: string | null;
  followUpItemId: string | null;
}

type OpenedCandidate = FollowUpCandidate & {lastOpenedAt: Date};

function formatReason({openCount, maxWatchPct}: FollowUpCandidate): string {
  const frequency = ['once', 'twice'][openCount - 1] ?? `${openCount} times`;
  return maxWatchPct > 0 ? `Watched ${maxWatchPct}%, opened ${frequency}` : `Opened ${frequency}`;
}

function compareEngagement(first: OpenedCandidate, second: OpenedCandidate): number {
  return (
    second.maxWatchPct - first.maxWatchPct ||
    second.openCount - first.openCount ||
    second.lastOpenedAt.getTime() - first.lastOpenedAt.getTime()
  );
}

/** Each share without a name is a group of its own. */
function groupByRecipient(candidates: FollowUpCandidate[]): FollowUpCandidate[][] {
  return [...groupBy(candidates, share => share.recipientSearchKey ?? share.id).values()];
}

/** A follow-up, conversion or dismissal on one of `recipientShares` clears every earlier open. */
function listPendingShares(recipientShares: FollowUpCandidate[]): OpenedCandidate[] {
  const clearedAtMs = Math.max(
    ...recipientShares
      .flatMap(share => [share.followedUpAt, share.convertedAt, share.dismissedAt])
      .map(date => date?.getTime() ?? 0),
  );
  return recipientShares.filter(
    (share): share is OpenedCandidate =>
      share.followedUpAt === null &&
      share.convertedAt === null &&
      share.lastOpenedAt !== null &&
      share.lastOpenedAt.getTime() > clearedAtMs,
  );
}

/** Returns the most engaged pending share of each recipient, most engaged first. */
export function rankFollowUps(candidates: FollowUpCandidate[]): FollowUp[] {
  return groupByRecipient(candidates)
    .flatMap(group => listPendingShares(group).sort(compareEngagement).slice(0, 1))
    .sort(compareEngagement)
    .map(share => ({
      shareId: share.id,
      recipientName: share.recipientName,
      itemTitle: share.itemTitle ?? 'Item removed',
      reason: formatReason(share),
      followUpItemId: share.followUpItemId,
      lastOpenedAt: share.lastOpenedAt,
    }));
}
