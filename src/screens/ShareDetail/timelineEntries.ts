import type {
  ShareDetail,
  TimelineEntry as ContactTimelineEntry,
} from '../../services/generated/api';
import {formatCount} from '../../utils/text';
import {formatPagesRead} from '../Shares/formatPagesRead';

export interface TimelineEntry {
  kind: ContactTimelineEntry['kind'];
  title: string;
  time: string;
  /** Set on a single open, which the user can remove. */
  eventId?: string;
}

function listOpenEntries({
  events,
  openCount,
  firstOpenedAt,
  pageCount,
}: ShareDetail): TimelineEntry[] {
  const omittedCount = openCount - events.length;
  const entries: TimelineEntry[] = [];
  events.forEach(({id, openedAt, watchPct, viewedPageCount}, index) => {
    if (watchPct) {
      entries.push({kind: 'watched', title: `Watched ${watchPct}%`, time: openedAt});
    }
    if (viewedPageCount) {
      const title = `Read ${formatPagesRead(viewedPageCount, pageCount)}`;
      entries.push({kind: 'read', title, time: openedAt});
    }
    const isFirstOpen = index === events.length - 1 && omittedCount <= 0;
    entries.push({
      kind: 'opened',
      title: isFirstOpen ? 'Opened' : 'Opened again',
      time: openedAt,
      eventId: id,
    });
  });
  if (omittedCount > 0 && firstOpenedAt) {
    entries.push({
      kind: 'opened',
      title: formatCount(omittedCount, 'earlier open'),
      time: firstOpenedAt,
    });
  }
  return entries;
}

/** Newest first. */
export function listTimelineEntries(share: ShareDetail): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  if (share.convertedAt) {
    entries.push({kind: 'converted', title: 'Converted', time: share.convertedAt});
  }
  if (share.followedUpAt) {
    entries.push({kind: 'followed_up', title: 'You followed up', time: share.followedUpAt});
  }
  for (const {label, clickedAt} of share.clicks) {
    entries.push({kind: 'clicked', title: `Tapped ${label}`, time: clickedAt});
  }
  entries.push(...listOpenEntries(share), {
    kind: 'sent',
    title: 'You sent it',
    time: share.createdAt,
  });
  return entries.sort((first, second) => Date.parse(second.time) - Date.parse(first.time));
}
