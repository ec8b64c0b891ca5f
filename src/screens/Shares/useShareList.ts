import {useNameSearch} from '../../hooks/useNameSearch';
import type {Share} from '../../services/generated/api';
import type {ShareFilter} from '../../services/shares/shareList';
import {useGetShareListQuery, useLoadOlderSharesMutation} from '../../services/shares/shares.api';

interface ShareListState {
  /** Undefined until the first page of this filter and search has loaded. */
  shares: Share[] | undefined;
  /** The search that `shares` belongs to, which trails the typed text. */
  search: string | undefined;
  error: unknown;
  olderPageStatus: 'none' | 'available' | 'loading' | 'failed';
  loadOlderPage(): void;
}

export function useShareList(filter: ShareFilter, searchText: string): ShareListState {
  const search = useNameSearch(searchText) || undefined;
  const {currentData: list, error, isFetching} = useGetShareListQuery({filter, search});
  const [loadOlderShares, olderPage] = useLoadOlderSharesMutation();
  const cursor = list?.nextCursor;

  function getOlderPageStatus(): ShareListState['olderPageStatus'] {
    if (!cursor) {
      return 'none';
    }
    const request = olderPage.originalArgs;
    if (request?.cursor !== cursor || request.filter !== filter || request.search !== search) {
      return 'available';
    }
    if (olderPage.isLoading) {
      return 'loading';
    }
    return olderPage.isError ? 'failed' : 'available';
  }

  const olderPageStatus = getOlderPageStatus();
  return {
    shares: list?.shares,
    search,
    error: isFetching ? undefined : error,
    olderPageStatus,
    loadOlderPage() {
      if (cursor && olderPageStatus !== 'loading') {
        loadOlderShares({filter, search, cursor});
      }
    },
  };
}
