import {getTimeZone} from '../../utils/timeZone';
import {generatedApi, type Suggestions} from '../generated/api';
import type {AppThunk} from '../state';

/** Shows `applyChange` at once, and reverts it if `request` fails. */
function updateOptimistically(
  request: Promise<unknown>,
  applyChange: (suggestions: Suggestions) => void,
): AppThunk<void> {
  return dispatch => {
    const patch = dispatch(
      generatedApi.util.updateQueryData('getSuggestions', getTimeZone(), applyChange),
    );
    request.catch(patch.undo);
  };
}

export const suggestionsApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Shares', 'Suggestions'],
  endpoints: {
    getSuggestions: {providesTags: ['Shares', 'Suggestions']},
    getItemResults: {providesTags: ['Shares']},
    getLastShare: {providesTags: ['Shares']},
    addFavorite: {
      invalidatesTags: ['Suggestions'],
      onQueryStarted: (itemId, {dispatch, queryFulfilled}) =>
        dispatch(
          updateOptimistically(queryFulfilled, draft => {
            draft.favoriteItemIds = [...new Set([itemId, ...draft.favoriteItemIds])];
          }),
        ),
    },
    removeFavorite: {
      invalidatesTags: ['Suggestions'],
      onQueryStarted: (itemId, {dispatch, queryFulfilled}) =>
        dispatch(
          updateOptimistically(queryFulfilled, draft => {
            draft.favoriteItemIds = draft.favoriteItemIds.filter(id => id !== itemId);
          }),
        ),
    },
    dismissFollowUp: {
      invalidatesTags: ['Suggestions'],
      onQueryStarted: (shareId, {dispatch, queryFulfilled}) =>
        dispatch(
          updateOptimistically(queryFulfilled, draft => {
            draft.followUps = draft.followUps.filter(followUp => followUp.shareId !== shareId);
          }),
        ),
    },
  },
});

export const {
  useAddFavoriteMutation,
  useDismissFollowUpMutation,
  useGetItemResultsQuery,
  useGetLastShareQuery,
  useRemoveFavoriteMutation,
} = suggestionsApi;

export function useGetSuggestionsQuery(): {
  data?: Suggestions;
  error?: unknown;
  isFetching: boolean;
} {
  return suggestionsApi.useGetSuggestionsQuery(getTimeZone());
}
