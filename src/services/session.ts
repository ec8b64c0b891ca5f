import {accountApi} from './account.api';
import {accessChanged, appStarted, sessionEnded, sessionStarted, teamAccessEnded} from './actions';
import {baseApi} from './baseApi';
import type {CodeVerification} from './generated/api';
import {realtimeConnected, teamChangeReceived} from './realtimeEvents';
import {selectActiveTeamId} from './slices/session.slice';
import type {AppThunk, StartListening} from './state';
import {isAnyOf} from '@reduxjs/toolkit';

/** Rejects with a problem if the server refuses the code. */
export function signIn(verification: CodeVerification): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform}) => {
    const request = accountApi.endpoints.verifyCode.initiate(verification, {track: false});
    const {token} = await dispatch(request).unwrap();
    await platform.tokenStorage.setToken(token);
    dispatch(sessionStarted({token}));
  };
}

/** Clears the device even if the server cannot be reached to revoke the session. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(accountApi.endpoints.deleteSession.initiate(undefined, {track: false}));
    dispatch(sessionEnded());
  };
}

/** Rejects with a problem if the server refuses or cannot be reached. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(accountApi.endpoints.deleteAccount.initiate(undefined, {track: false})).unwrap();
    dispatch(sessionEnded());
  };
}

export function registerSessionListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    async effect(_action, {dispatch, extra}) {
      // An unreadable keychain, as after a restore to another phone, means signing in again.
      const token = await extra.platform.tokenStorage.getToken().catch(() => null);
      dispatch(token ? sessionStarted({token}) : sessionEnded());
    },
  });

  startListening({
    actionCreator: sessionEnded,
    async effect(_action, {dispatch, extra}) {
      dispatch(baseApi.util.resetApiState());
      await extra.platform.tokenStorage.removeToken();
    },
  });

  startListening({
    matcher: isAnyOf(accessChanged, realtimeConnected, teamChangeReceived),
    effect(_action, {dispatch}) {
      dispatch(accountApi.util.invalidateTags(['Account']));
    },
  });

  startListening({
    predicate(_action, state, previousState) {
      const previousTeamId = selectActiveTeamId(previousState);
      return previousTeamId !== null && previousTeamId !== selectActiveTeamId(state);
    },
    effect(_action, {dispatch}) {
      dispatch(teamAccessEnded());
    },
  });
}
