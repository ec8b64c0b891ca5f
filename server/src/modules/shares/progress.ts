import {formatIsoTimestamp} from '../../db/columns.ts';
import type {Publisher} from '../../realtime/publisher.ts';
import {rooms} from '../../realtime/rooms.ts';
import type {Share, ShareProgress} from './schemas.ts';

export type ProgressColumns = Pick<
  Share,
  'id' | 'openCount' | 'maxWatchPct' | 'firstOpenedAt' | 'lastOpenedAt' | 'followedUpAt'
>;

/** Every field of `ProgressColumns`, from the table `shares`. */
export const PROGRESS_COLUMNS_SQL = `
  shares.id, open_count as "openCount", max_watch_pct as "maxWatchPct",
  ${formatIsoTimestamp('first_opened_at')} as "firstOpenedAt",
  ${formatIsoTimestamp('last_opened_at')} as "lastOpenedAt",
  ${formatIsoTimestamp('followed_up_at')} as "followedUpAt"`;

function getShareStatus({maxWatchPct, openCount}: ProgressColumns): ShareProgress['status'] {
  if (maxWatchPct > 0) {
    return 'watched';
  }
  return openCount > 0 ? 'opened' : 'sent';
}

export function presentProgress(share: ProgressColumns): ShareProgress {
  return {
    id: share.id,
    status: getShareStatus(share),
    needsFollowUp: share.openCount > 0 && share.followedUpAt === null,
    openCount: share.openCount,
    maxWatchPct: share.maxWatchPct,
    firstOpenedAt: share.firstOpenedAt,
    lastOpenedAt: share.lastOpenedAt,
  };
}

export function publishProgress(
  publisher: Publisher,
  share: ProgressColumns & {userId: string},
): void {
  publisher.publishEvent(rooms.forMember(share.userId), 'share:opened', presentProgress(share));
}
