import type {ShareRow} from '../../db/schema/shares.ts';
import type {ShareProgress} from './schemas.ts';

export type ProgressColumns = Pick<
  ShareRow,
  'id' | 'openCount' | 'maxWatchPct' | 'firstOpenedAt' | 'lastOpenedAt' | 'followedUpAt'
>;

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
