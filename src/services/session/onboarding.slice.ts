import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionStarted} from '../actions';
import type {Invite} from '../generated/api';
import {teamsApi} from '../teams/teams.api';

export interface PendingSignIn {
  email: string;
  /** Sent with the code, so that a retry after a lost reply gets the same session. */
  attemptId: string;
  /** False if the request for the code failed, but the user has one. */
  isCodeSent: boolean;
}

interface OnboardingState {
  /** Persisted, because the app can be closed while the user reads their email. */
  pendingSignIn: PendingSignIn | null;
  /** Persisted, so that it survives sign-in, a purchase and a restart. */
  pendingInvite: Invite | null;
  /** The team that the user left or lost since the app started. */
  formerTeamName: string | null;
  /** How the user last tried to get a team. A new invite clears it. */
  lastAttempt: 'create' | 'join' | null;
}

const initialState: OnboardingState = {
  pendingSignIn: null,
  pendingInvite: null,
  formerTeamName: null,
  lastAttempt: null,
};

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    pendingSignInChanged(state, {payload}: PayloadAction<PendingSignIn | null>) {
      state.pendingSignIn = payload;
    },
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
      .addCase(sessionStarted, state => {
        state.pendingSignIn = null;
      })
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
    selectPendingSignIn: state => state.pendingSignIn,
  },
});

export const {
  inviteDiscarded,
  inviteReceived,
  membershipEnded,
  onboardingReset,
  pendingSignInChanged,
} = onboardingSlice.actions;
export const {
  selectFormerTeamName,
  selectIsInviteUsed,
  selectIsTeamCreator,
  selectPendingInvite,
  selectPendingSignIn,
} = onboardingSlice.selectors;
