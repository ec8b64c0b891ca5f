import {createSelector, createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded, teamAccessEnded} from '../actions';
import {generatedApi, type ContactSummary, type Suggestions} from '../generated/api';

const PENDING_CONTACT_LIFETIME_MS = 60 * 60 * 1000;

interface SuggestionsState {
  /** The server's last answer, for a launch without a connection. */
  stored: Suggestions | null;
  /** The people whom this phone sent to and the server may not list yet, latest first. */
  pendingContacts: (ContactSummary & {lastSharedAt: string})[];
}

const initialState: SuggestionsState = {stored: null, pendingContacts: []};

const {getSuggestions, deleteContact, mergeContacts} = generatedApi.endpoints;

function removePendingContact(state: SuggestionsState, contactId: string): void {
  state.pendingContacts = state.pendingContacts.filter(({id}) => id !== contactId);
}

export const suggestionsSlice = createSlice({
  name: 'suggestions',
  initialState,
  reducers: {
    contactUsed(state, {payload}: PayloadAction<SuggestionsState['pendingContacts'][number]>) {
      removePendingContact(state, payload.id);
      state.pendingContacts.unshift(payload);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isAnyOf(sessionEnded, teamAccessEnded), () => initialState)
      .addMatcher(getSuggestions.matchFulfilled, (state, {meta, payload}) => {
        const expiredTime = meta.fulfilledTimeStamp - PENDING_CONTACT_LIFETIME_MS;
        state.stored = payload;
        state.pendingContacts = state.pendingContacts.filter(
          ({id, lastSharedAt}) =>
            Date.parse(lastSharedAt) > expiredTime &&
            !payload.recentContacts.some(contact => contact.id === id),
        );
      })
      .addMatcher(deleteContact.matchFulfilled, (state, {meta}) =>
        removePendingContact(state, meta.arg.originalArgs),
      )
      .addMatcher(mergeContacts.matchFulfilled, (state, {meta}) =>
        removePendingContact(state, meta.arg.originalArgs.contactMerge.sourceContactId),
      ),
  selectors: {
    selectStoredSuggestions: state => state.stored ?? undefined,
    /** Latest first. A pending contact is listed again if the server has it too. */
    selectRecentContacts: createSelector(
      [
        (state: SuggestionsState) => state.pendingContacts,
        (state: SuggestionsState) => state.stored?.recentContacts,
      ],
      (pendingContacts, recentContacts): ContactSummary[] => [
        ...pendingContacts,
        ...(recentContacts ?? []),
      ],
    ),
  },
});

export const {contactUsed} = suggestionsSlice.actions;
export const {selectRecentContacts, selectStoredSuggestions} = suggestionsSlice.selectors;
