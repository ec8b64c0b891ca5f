import {useSelector} from 'react-redux';
import {getTimeZone} from '../../utils/timeZone';
import {generatedApi, type Suggestions} from '../generated/api';
import type {AppThunk} from '../state';
import {selectStoredSuggestions} from './suggestions.slice';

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
    undoDismissal: {invalidatesTags: ['Suggestions']},
    dismissFollowUp: {invalidatesTags: ['Suggestions']},
  },
});

export const {
  useAddFavoriteMutation,
  useDismissFollowUpMutation,
  useGetItemResultsQuery,
  useGetLastShareQuery,
  useRemoveFavoriteMutation,
  useUndoDismissalMutation,
} = suggestionsApi;

interface SuggestionsQuery {
  data?: Suggestions;
  error?: unknown;
  isFetching: boolean;
  refetch(): PromiseLike<unknown>;
}

/** Until the server answers, `data` is what it last answered, also before a restart. */
export function useGetSuggestionsQuery(): SuggestionsQuery {
  const query = suggestionsApi.useGetSuggestionsQuery(getTimeZone());
  const storedSuggestions = useSelector(selectStoredSuggestions);
  return {...query, data: query.data ?? storedSuggestions};
}
