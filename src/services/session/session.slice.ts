import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {sessionEnded, sessionRestoreFailed, sessionStarted} from '../actions';
import type {Account, Permission} from '../generated/api';
import {accountApi} from './account.api';

interface SessionState {
  /** False until the keychain has been read. */
  isRestored: boolean;
  /** Never persisted here: the keychain holds it. */
  token: string | null;
  account: Account | null;
}

type AccessState =
  'restoring' | 'signedOut' | 'loadingAccount' | 'noName' | 'noTeam' | 'expired' | 'active';

const initialState: SessionState = {isRestored: false, token: null, account: null};

export function isSubscribed({subscription}: Account): boolean {
  return subscription.status === 'active' || subscription.status === 'grace';
}

function getAccessState({isRestored, token, account}: SessionState): AccessState {
  if (!isRestored) {
    return 'restoring';
  }
  if (!token) {
    return 'signedOut';
  }
  if (!account) {
    return 'loadingAccount';
  }
  if (!account.user.displayName) {
    return 'noName';
  }
  if (!account.team) {
    return 'noTeam';
  }
  return isSubscribed(account) ? 'active' : 'expired';
}

const {getAccount, regenerateInvite, updateAccount, updateTeam, verifyPurchase} =
  accountApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, {payload}) => ({...state, ...payload, isRestored: true}))
      .addCase(sessionRestoreFailed, state => ({...state, isRestored: true}))
      .addCase(sessionEnded, () => ({...initialState, isRestored: true}))
      .addMatcher(
        isAnyOf(getAccount.matchFulfilled, updateAccount.matchFulfilled),
        (state, {payload}) => {
          state.account = state.token ? payload : null;
        },
      )
      .addMatcher(verifyPurchase.matchFulfilled, ({account}, {payload}) => {
        if (account) {
          account.subscription = payload;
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
    selectToken: state => state.token,
  },
});

export const {
  selectAccessState,
  selectAccount,
  selectActiveTeamId,
  selectHasPermission,
  selectToken,
} = sessionSlice.selectors;
