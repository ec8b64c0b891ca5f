import {
  generatedApi,
  type ContactDetail,
  type ContactPage,
  type TimelinePage,
} from '../generated/api';
import {createPageQuery, cursorPagingOptions} from '../paging';
import type {CsvRequest} from '../spreadsheets/exports.api';
import type {AppThunk} from '../state';

/** Shows the reply of a change at once, before the refetch that the change causes. */
function storeContact(request: Promise<{data: ContactDetail}>): AppThunk<void> {
  return dispatch => {
    request.then(
      ({data}) => dispatch(generatedApi.util.updateQueryData('getContact', data.id, () => data)),
      () => undefined,
    );
  };
}

// A contact's name is on its shares and in the follow-up list, so every change refetches those.
const contactsApi = generatedApi
  .enhanceEndpoints({
    addTagTypes: ['Account', 'Shares', 'Suggestions'],
    endpoints: {
      getContact: {providesTags: ['Shares', 'Suggestions']},
      createContact: {invalidatesTags: ['Shares']},
      updateContact: {
        invalidatesTags: ['Shares'],
        onQueryStarted: (_change, {dispatch, queryFulfilled}) =>
          dispatch(storeContact(queryFulfilled)),
      },
      mergeContacts: {
        invalidatesTags: ['Shares'],
        onQueryStarted: (_merge, {dispatch, queryFulfilled}) =>
          dispatch(storeContact(queryFulfilled)),
      },
      deleteContact: {invalidatesTags: ['Shares']},
      setDefaultFollowUpScript: {invalidatesTags: ['Account', 'Suggestions']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getContactPages: build.infiniteQuery<ContactPage, {search?: string}, string | null>({
        query: createPageQuery('/contacts'),
        infiniteQueryOptions: cursorPagingOptions,
        providesTags: ['Shares'],
      }),
      /** The timeline from `cursor` on. `getContact` has the entries before it. */
      getOlderTimeline: build.infiniteQuery<
        TimelinePage,
        {contactId: string; cursor: string},
        string | null
      >({
        query: ({queryArg: {contactId, cursor}, pageParam}) => ({
          url: `/contacts/${contactId}/timeline`,
          params: {cursor: pageParam ?? cursor},
        }),
        infiniteQueryOptions: cursorPagingOptions,
        providesTags: ['Shares'],
      }),
    }),
  });

export function fetchContactsCsv(): CsvRequest {
  const options = {forceRefetch: true, subscribe: false};
  return dispatch =>
    dispatch(contactsApi.endpoints.exportContacts.initiate(undefined, options)).unwrap();
}

export const {
  useCreateContactMutation,
  useDeleteContactMutation,
  useGetContactPagesInfiniteQuery,
  useGetContactQuery,
  useGetOlderTimelineInfiniteQuery,
  useMergeContactsMutation,
  useSetDefaultFollowUpScriptMutation,
  useUpdateContactMutation,
} = contactsApi;
