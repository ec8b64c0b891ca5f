import {useCallback} from 'react';
import {useNameSearch} from '../../hooks/useNameSearch';
import {usePagedList, type PagedList} from '../../hooks/usePagedList';
import {useAppSelector} from '../../hooks/useStore';
import type {Share, SharePage} from '../../services/generated/api';
import {selectUnsentShares} from '../../services/shares/shareQueue.slice';
import {useListSharePagesInfiniteQuery, type ShareFilter} from '../../services/shares/shares.api';

interface ShareList extends PagedList<Share> {
  /** The search that `rows` belongs to, which trails the typed text. */
  search: string | undefined;
}

export function useShareList(filter: ShareFilter, searchText: string): ShareList {
  const search = useNameSearch(searchText) || undefined;
  const unsentShares = useAppSelector(selectUnsentShares);
  // The server lists an unsent share that version 1.0 of the app queued. It keeps its one row.
  const selectRows = useCallback(
    (page: SharePage) => page.shares.filter(share => !unsentShares.some(({id}) => id === share.id)),
    [unsentShares],
  );
  return {...usePagedList(useListSharePagesInfiniteQuery({filter, search}), selectRows), search};
}
