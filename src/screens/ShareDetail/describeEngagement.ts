import type {Share} from '../../services/generated/api';

const MOSTLY_WATCHED_PCT = 70;

function describeWatching(maxWatchPct: number): string {
  if (maxWatchPct === 100) {
    return 'watched all of it';
  }
  return maxWatchPct >= MOSTLY_WATCHED_PCT ? 'watched most of it' : 'watched part of it';
}

/** "Sam came back and watched most of it." */
export function describeEngagement({recipientName, openCount, maxWatchPct}: Share): string {
  const name = recipientName ?? 'They';
  if (maxWatchPct > 0) {
    return `${name} ${openCount > 1 ? 'came back and ' : ''}${describeWatching(maxWatchPct)}.`;
  }
  return openCount > 1 ? `${name} came back for another look.` : `${name} opened it.`;
}
