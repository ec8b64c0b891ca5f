import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded, sessionRestoreFailed, sessionStarted} from '../actions';
import type {Account, Permission} from '../generated/api';
import {accountApi} from './account.api';

interface SessionState {
  /** False until the keychain has been read. */
  isRestored: boolean;
  /** Never persisted here: the keychain holds it. */
  token: string | null;
  account: Account | null;
  /**
   * Set once the clock has passed the stored subscription's end: `checking` while the server is
   * asked, and `assumed` if it cannot answer. The team's data stays until the server confirms it.
   */
  expiry: 'checking' | 'assumed' | null;
}

type AccessState =
  'restoring' | 'signedOut' | 'loadingAccount' | 'noName' | 'noTeam' | 'expired' | 'active';

const initialState: SessionState = {isRestored: false, token: null, account: null, expiry: null};

export function isSubscribed({subscription}: Pick<Account, 'subscription'>): boolean {
  return subscription.status === 'active' || subscription.status === 'grace';
}

function getAccessState({isRestored, token, account, expiry}: SessionState): AccessState {
  if (!isRestored) {
    return 'restoring';
  }
  if (!token) {
    return 'signedOut';
  }
  if (!account || expiry === 'checking') {
    return 'loadingAccount';
  }
  if (!account.user.displayName) {
    return 'noName';
  }
  if (!account.team) {
    return 'noTeam';
  }
  return isSubscribed(account) && !expiry ? 'active' : 'expired';
}

const {getAccount, regenerateInvite, updateAccount, updateTeam, verifyPurchase} =
  accountApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    expirySuspected(state, {payload: isOnline}: PayloadAction<boolean>) {
      state.expiry ??= isOnline ? 'checking' : 'assumed';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, {payload}) => ({...state, ...payload, isRestored: true}))
      .addCase(sessionRestoreFailed, state => ({...state, isRestored: true}))
      .addCase(sessionEnded, () => ({...initialState, isRestored: true}))
      .addMatcher(
        isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled),
        (state, {payload}) => {
          state.account = state.token ? payload : null;
          state.expiry = null;
        },
      )
      .addMatcher(getAccount.matchRejected, (state, {meta}) => {
        // `condition` marks a request that was skipped, because another is running.
        if (state.expiry && !meta.condition) {
          state.expiry = 'assumed';
        }
      })
      .addMatcher(
        accountApi.endpoints.setMemberFieldValue.matchFulfilled,
        ({account}, {payload}) => {
          Object.assign(account?.memberFields.find(({id}) => id === payload.id) ?? {}, payload);
        },
      )
      .addMatcher(verifyPurchase.matchFulfilled, (state, {payload}) => {
        if (state.account) {
          state.account.subscription = payload;
          state.expiry = null;
        }
      })
      .addMatcher(
        isAnyOf(updateTeam.matchFulfilled, regenerateInvite.matchFulfilled),
        ({account}, {payload}) => {
          if (account?.team) {
            account.team = payload;
          }
        },
      ),
  selectors: {
    selectAccessState: getAccessState,
    selectAccount: state => state.account,
    selectHasPermission: (state, permission: Permission) =>
      state.account?.permissions.includes(permission) ?? false,
    /** The team whose data the user may see, or null. */
    selectActiveTeamId: ({account}) =>
      account?.team && isSubscribed(account) ? account.team.id : null,
    selectIsSubscribed: ({account, expiry}) => account !== null && isSubscribed(account) && !expiry,
    selectToken: state => state.token,
  },
});

export const {expirySuspected} = sessionSlice.actions;
export const {
  selectAccessState,
  selectIsSubscribed,
  selectAccount,
  selectActiveTeamId,
  selectHasPermission,
  selectToken,
} = sessionSlice.selectors;
