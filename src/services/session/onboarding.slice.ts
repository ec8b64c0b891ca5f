import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Invite} from '../generated/api';
import {teamsApi} from '../teams/teams.api';

interface OnboardingState {
  /** Persisted, so that it survives sign-in, a purchase and a restart. */
  pendingInvite: Invite | null;
  /** The team that the user left or lost since the app started. */
  formerTeamName: string | null;
  /** How the user last tried to get a team. A new invite clears it. */
  lastAttempt: 'create' | 'join' | null;
}

const initialState: OnboardingState = {
  pendingInvite: null,
  formerTeamName: null,
  lastAttempt: null,
};

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    inviteReceived(state, {payload}: PayloadAction<Invite>) {
      state.pendingInvite = payload;
      state.lastAttempt = null;
    },
    inviteDiscarded(state) {
      state.pendingInvite = null;
    },
    membershipEnded(state, {payload}: PayloadAction<{teamName: string}>) {
      state.formerTeamName = payload.teamName;
    },
    onboardingReset: () => initialState,
  },
  // Set when the request starts, because the socket can announce the team before the response.
  extraReducers: builder =>
    builder
      .addMatcher(teamsApi.endpoints.createTeam.matchPending, state => {
        state.lastAttempt = 'create';
      })
      .addMatcher(teamsApi.endpoints.joinTeam.matchPending, state => {
        state.lastAttempt = 'join';
      }),
  selectors: {
    selectFormerTeamName: state => state.formerTeamName,
    selectIsInviteUsed: state => state.lastAttempt === 'join',
    selectIsTeamCreator: state => state.lastAttempt === 'create',
    selectPendingInvite: state => state.pendingInvite,
  },
});

export const {inviteDiscarded, inviteReceived, membershipEnded, onboardingReset} =
  onboardingSlice.actions;
export const {selectFormerTeamName, selectIsInviteUsed, selectIsTeamCreator, selectPendingInvite} =
  onboardingSlice.selectors;
