import {isAnyOf, original} from '@reduxjs/toolkit';
import type {Share, ShareProgress} from '../generated/api';
import {realtimeConnected, shareProgressReceived} from '../realtime/realtimeEvents';
import type {AppThunk, RootState, StartListening} from '../state';
import {suggestionsApi} from '../suggestions/suggestions.api';
import {
  appendPage,
  applyProgress,
  removeShare,
  upsertShare,
  type ShareList,
  type ShareListArguments,
} from './shareList';
import {sharesApi} from './shares.api';

/** The events of this interval cause one refetch. */
const REFETCH_DELAY_MS = 500;

type Tags = Parameters<typeof suggestionsApi.util.invalidateTags>[0];

const {endpoints, util} = sharesApi;

const isShareResult = isAnyOf(
  endpoints.getShare.matchFulfilled,
  endpoints.updateShare.matchFulfilled,
  endpoints.deleteOpenEvent.matchFulfilled,
  endpoints.markFollowUp.matchFulfilled,
  endpoints.unmarkFollowUp.matchFulfilled,
  endpoints.markConversion.matchFulfilled,
  endpoints.unmarkConversion.matchFulfilled,
);

type ListUpdate = (list: ShareList, listArguments: ShareListArguments) => ShareList;

function updateList(listArguments: ShareListArguments, update: ListUpdate): AppThunk {
  return dispatch => {
    // Reading `original` avoids creating a proxy for each of thousands of rows.
    dispatch(
      util.updateQueryData('getShareList', listArguments, draft =>
        update(original(draft) ?? draft, listArguments),
      ),
    );
  };
}

function updateLists(update: ListUpdate): AppThunk {
  return (dispatch, getState) => {
    for (const listArguments of util.selectCachedArgsForQuery(getState(), 'getShareList')) {
      dispatch(updateList(listArguments, update));
    }
  };
}

function upsertShares(shares: Share[]): AppThunk {
  return updateLists((list, listArguments) =>
    shares.reduce((result, share) => upsertShare(result, listArguments, share), list),
  );
}

function patchProgress(progress: ShareProgress): AppThunk {
  return dispatch => {
    dispatch(updateLists(list => ({...list, shares: applyProgress(list.shares, progress)})));
    dispatch(
      util.updateQueryData('getShareSummary', undefined, summary => {
        summary.recentOpens = applyProgress(summary.recentOpens, progress);
      }),
    );
  };
}

function isFetchingRows({api}: RootState): boolean {
  const endpointNames: unknown[] = [endpoints.getShareList.name, endpoints.getShareSummary.name];
  return Object.values(api.queries).some(
    query => query?.status === 'pending' && endpointNames.includes(query.endpointName),
  );
}

/** Refetches the first page of each list, and drops the older pages when it arrives. */
export function refreshShares(): AppThunk<Promise<unknown>> {
  return dispatch => {
    dispatch(updateLists(list => ({...list, isStale: true})));
    dispatch(util.invalidateTags(['Shares']));
    return Promise.all(dispatch(util.getRunningQueriesThunk()));
  };
}

function registerProgressListener(startListening: StartListening): void {
  const lastOpenByShareId = new Map<string, string | null>();
  const pendingTags: Tags = [];

  startListening({
    actionCreator: shareProgressReceived,
    async effect({payload: progress}, {delay, dispatch, getState}) {
      const isNewOpen = lastOpenByShareId.get(progress.id) !== progress.lastOpenedAt;
      lastOpenByShareId.set(progress.id, progress.lastOpenedAt);
      dispatch(patchProgress(progress));

      // Watch progress moves no row. A response in flight may overwrite the patch, though.
      const tags: Tags =
        isNewOpen || isFetchingRows(getState())
          ? ['Shares']
          : ['Suggestions', {type: 'Shares', id: progress.id}];
      const isRefetchScheduled = pendingTags.length > 0;
      pendingTags.push(...tags);
      if (!isRefetchScheduled) {
        await delay(REFETCH_DELAY_MS);
        dispatch(suggestionsApi.util.invalidateTags(pendingTags.splice(0)));
      }
    },
  });
}

export function registerShareListeners(startListening: StartListening): void {
  registerProgressListener(startListening);

  startListening({
    actionCreator: realtimeConnected,
    async effect(_action, {dispatch}) {
      await dispatch(refreshShares());
    },
  });

  startListening({
    matcher: endpoints.loadOlderShares.matchFulfilled,
    effect({meta, payload}, {dispatch}) {
      const {cursor, ...listArguments} = meta.arg.originalArgs;
      dispatch(updateList(listArguments, list => appendPage(list, cursor, payload)));
    },
  });

  startListening({
    predicate: isShareResult,
    effect({payload}, {dispatch}) {
      dispatch(upsertShares([payload]));
      dispatch(util.updateQueryData('getShare', payload.id, () => payload));
    },
  });

  startListening({
    matcher: endpoints.getShareSummary.matchFulfilled,
    effect({payload}, {dispatch}) {
      dispatch(upsertShares(payload.recentOpens));
    },
  });

  // The followed-up share may be on an older page, which no tag refetches.
  startListening({
    matcher: endpoints.createShare.matchFulfilled,
    effect({meta}, {dispatch}) {
      const {followUpShareId} = meta.arg.originalArgs;
      if (followUpShareId) {
        dispatch(
          endpoints.getShare.initiate(followUpShareId, {subscribe: false, forceRefetch: true}),
        );
      }
    },
  });

  startListening({
    matcher: endpoints.deleteShare.matchFulfilled,
    effect({meta}, {dispatch}) {
      dispatch(updateLists(list => removeShare(list, meta.arg.originalArgs)));
    },
  });
}
