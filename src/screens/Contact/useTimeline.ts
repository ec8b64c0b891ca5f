import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {usePagedList, type PagedList} from '../../hooks/usePagedList';
import {useGetOlderTimelineInfiniteQuery} from '../../services/contacts/contacts.api';
import type {ContactDetail, TimelineEntry, TimelinePage} from '../../services/generated/api';

const selectEntries = (page: TimelinePage): TimelineEntry[] => page.timeline;

type Timeline = Pick<PagedList<unknown>, 'hasNextPage' | 'hasNextPageFailed' | 'loadNextPage'> & {
  entries: TimelineEntry[];
};

/** The entries that came with `contact`, and the older ones once the user scrolls to them. */
export function useTimeline({
  id: contactId,
  timeline,
  nextCursor: cursor,
}: ContactDetail): Timeline {
  const [isOlderRequested, setIsOlderRequested] = useState(false);
  const older = usePagedList(
    useGetOlderTimelineInfiniteQuery(isOlderRequested && cursor ? {contactId, cursor} : skipToken),
    selectEntries,
  );
  if (older.rows) {
    return {...older, entries: [...timeline, ...older.rows]};
  }
  return {
    entries: timeline,
    hasNextPage: cursor !== null,
    hasNextPageFailed: older.error !== undefined,
    loadNextPage: older.error ? older.refreshList : () => setIsOlderRequested(true),
  };
}
