import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded, teamAccessEnded} from '../actions';
import {shareQueued, type ShareRequest} from './shareQueue.slice';

/** The fields that make a share a follow-up of one person. */
export type FollowUpRecipient = Omit<ShareRequest, 'itemId' | 'versionId'>;

interface FollowUpState {
  /** The person for whom the user is choosing an item in the library. */
  recipient: FollowUpRecipient | null;
}

const initialState: FollowUpState = {recipient: null};

export const followUpSlice = createSlice({
  name: 'followUp',
  initialState,
  reducers: {
    followUpStarted: (_state, {payload}: PayloadAction<FollowUpRecipient>) => ({
      recipient: payload,
    }),
    followUpEnded: () => initialState,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(shareQueued, sessionEnded, teamAccessEnded), () => initialState),
  selectors: {selectFollowUpRecipient: state => state.recipient},
});

export const {followUpEnded, followUpStarted} = followUpSlice.actions;
export const {selectFollowUpRecipient} = followUpSlice.selectors;
