import {selectIsoTimestamp} from '../../db/columns.ts';
import {shares} from '../../db/schema/shares.ts';
import type {Publisher} from '../../realtime/publisher.ts';
import {getMemberRoom} from '../../realtime/rooms.ts';
import type {Share, ShareProgress} from './schemas.ts';

export type ProgressColumns = Pick<
  Share,
  | 'id'
  | 'openCount'
  | 'maxWatchPct'
  | 'viewedPageCount'
  | 'pageCount'
  | 'firstOpenedAt'
  | 'lastOpenedAt'
  | 'followedUpAt'
> & {conversionId: string | null};

export const progressColumns = {
  id: shares.id,
  openCount: shares.openCount,
  maxWatchPct: shares.maxWatchPct,
  viewedPageCount: shares.viewedPageCount,
  pageCount: shares.pageCount,
  firstOpenedAt: selectIsoTimestamp(shares.firstOpenedAt),
  lastOpenedAt: selectIsoTimestamp(shares.lastOpenedAt),
  followedUpAt: selectIsoTimestamp(shares.followedUpAt),
  conversionId: shares.conversionId,
};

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
    needsFollowUp:
      share.openCount > 0 && share.followedUpAt === null && share.conversionId === null,
    openCount: share.openCount,
    maxWatchPct: share.maxWatchPct,
    viewedPageCount: share.viewedPageCount,
    pageCount: share.pageCount,
    firstOpenedAt: share.firstOpenedAt,
    lastOpenedAt: share.lastOpenedAt,
  };
}

export function publishProgress(
  publisher: Publisher,
  share: ProgressColumns & {userId: string},
): void {
  publisher.publishEvent(getMemberRoom(share.userId), 'share:opened', presentProgress(share));
}
