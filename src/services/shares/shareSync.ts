import {isAnyOf} from '@reduxjs/toolkit';
import type {ShareProgress} from '../generated/api';
import {
  realtimeConnected,
  shareClickReceived,
  shareProgressReceived,
} from '../realtime/realtimeEvents';
import type {AppThunk, RootState, StartListening} from '../state';
import {suggestionsApi} from '../suggestions/suggestions.api';
import {sharesApi} from './shares.api';

/** The events of this interval cause one refetch. */
const REFETCH_DELAY_MS = 500;

type Tags = Parameters<typeof suggestionsApi.util.invalidateTags>[0];

const {endpoints, util} = sharesApi;

const isShareResult = isAnyOf(
  endpoints.updateShare.matchFulfilled,
  endpoints.deleteOpenEvent.matchFulfilled,
  endpoints.markFollowUp.matchFulfilled,
  endpoints.unmarkFollowUp.matchFulfilled,
  endpoints.markConversion.matchFulfilled,
  endpoints.unmarkConversion.matchFulfilled,
);

/** Shows `change` in every loaded row of its share, before any refetch has finished. */
function patchShare(change: ShareProgress): AppThunk {
  const patchRows = (shares: ShareProgress[]): void => {
    Object.assign(shares.find(share => share.id === change.id) ?? {}, change);
  };
  return (dispatch, getState) => {
    for (const listArguments of util.selectCachedArgsForQuery(getState(), 'listSharePages')) {
      dispatch(
        util.updateQueryData('listSharePages', listArguments, list =>
          list.pages.forEach(page => patchRows(page.shares)),
        ),
      );
    }
    dispatch(
      util.updateQueryData('getShareSummary', undefined, summary => patchRows(summary.recentOpens)),
    );
  };
}

function isFetchingRows({api}: RootState): boolean {
  const endpointNames: unknown[] = [endpoints.listSharePages.name, endpoints.getShareSummary.name];
  return Object.values(api.queries).some(
    query => query?.status === 'pending' && endpointNames.includes(query.endpointName),
  );
}

/** Refetches everything that depends on the user's shares. */
export function refreshShares(): AppThunk<Promise<unknown>> {
  return dispatch => {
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
      dispatch(patchShare(progress));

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
    matcher: isAnyOf(realtimeConnected, shareClickReceived),
    async effect(_action, {dispatch}) {
      await dispatch(refreshShares());
    },
  });

  startListening({
    predicate: isShareResult,
    effect({payload}, {dispatch}) {
      dispatch(patchShare(payload));
      dispatch(util.updateQueryData('getShare', payload.id, () => payload));
    },
  });
}
