import type {ShareDetail} from '../../services/generated/api';
import {formatPagesRead} from '../Shares/formatPagesRead';

const MOSTLY_WATCHED_PCT = 70;

function describeWatching(maxWatchPct: number): string {
  if (maxWatchPct === 100) {
    return 'watched all of it';
  }
  return maxWatchPct >= MOSTLY_WATCHED_PCT ? 'watched most of it' : 'watched part of it';
}

/** Whether the furthest viewing was during a later visit. `events` has the newest first. */
function hasWatchedOnReturn({events, openCount, maxWatchPct}: ShareDetail): boolean {
  const returnVisits = events.slice(0, openCount - 1);
  const firstVisit = events[openCount - 1];
  return (
    firstVisit?.watchPct !== maxWatchPct &&
    returnVisits.some(({watchPct}) => watchPct === maxWatchPct)
  );
}

/** "Sam came back and watched most of it." */
export function describeEngagement(share: ShareDetail): string {
  const {recipientName, openCount, maxWatchPct} = share;
  const name = recipientName ?? 'They';
  const [latestClick] = share.clicks;
  if (latestClick) {
    return `${name} tapped “${latestClick.label}”.`;
  }
  if (share.viewedPageCount > 0) {
    return `${name} read ${formatPagesRead(share.viewedPageCount, share.pageCount)}.`;
  }
  if (maxWatchPct === 0) {
    return openCount > 1 ? `${name} came back for another look.` : `${name} opened it.`;
  }
  const watching = describeWatching(maxWatchPct);
  if (hasWatchedOnReturn(share)) {
    return `${name} came back and ${watching}.`;
  }
  return `${name} ${watching}${openCount > 1 ? ', and opened it again' : ''}.`;
}
