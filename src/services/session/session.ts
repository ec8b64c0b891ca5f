import {isAnyOf} from '@reduxjs/toolkit';
import {
  accessChanged,
  appForegrounded,
  appStarted,
  appStopped,
  sessionEnded,
  sessionRestoreFailed,
  sessionStarted,
  teamAccessEnded,
} from '../actions';
import {baseApi, networkError} from '../baseApi';
import type {CodeVerification} from '../generated/api';
import {hasProblemCode} from '../problem';
import {realtimeConnected, teamChangeReceived} from '../realtime/realtimeEvents';
import type {AppThunk, StartListening} from '../state';
import {accountApi} from './account.api';
import {selectAccount, selectActiveTeamId, selectToken} from './session.slice';
import {scheduleRevocation} from './sessionRevocation';

/** Rejects with a problem if the server refuses the code. */
export function signIn(verification: CodeVerification): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform}) => {
    const request = accountApi.endpoints.verifyCode.initiate(verification, {track: false});
    const {token, user} = await dispatch(request).unwrap();
    // An account is stored here only after `sessionRestoreFailed`.
    const storedAccount = selectAccount(getState());
    if (storedAccount && storedAccount.user.id !== user.id) {
      dispatch(sessionEnded());
    }
    await platform.tokenStorage.setToken(token);
    dispatch(sessionStarted({token}));
  };
}

/** Clears the device without waiting for the server. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, environment) => {
    const token = selectToken(getState());
    if (token !== null) {
      await scheduleRevocation(environment, token);
    }
    dispatch(sessionEnded());
  };
}

const unconfirmedDeletionProblem = {
  ...networkError,
  title:
    "We can't reach Pitchkey to confirm the deletion. If it went through, you'll be signed out once you're connected.",
};

/** Rejects with a problem if the server refuses or cannot be reached. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const requestDeletion = async (): Promise<unknown> =>
      (await dispatch(accountApi.endpoints.deleteAccount.initiate(undefined, {track: false})))
        .error;

    const error = await requestDeletion();
    if (hasProblemCode(error, 'network_error')) {
      // If only the reply was lost, the session ended with the account, and the retry signs out.
      const retryError = await requestDeletion();
      if (retryError && selectToken(getState()) !== null) {
        throw hasProblemCode(retryError, 'network_error') ? unconfirmedDeletionProblem : retryError;
      }
    } else if (error) {
      throw error;
    }
    dispatch(sessionEnded());
  };
}

/**
 * A keychain read can fail once, as before the first unlock, or permanently, as after a restore to
 * another phone. So a failure shows Sign In, and each return to the foreground reads again.
 */
function registerRestoreListener(startListening: StartListening): void {
  let hasReadFailed = false;

  startListening({
    predicate: (action, state) =>
      isAnyOf(appStarted, appStopped)(action) ||
      (hasReadFailed && appForegrounded.match(action) && selectToken(state) === null),
    async effect(action, {cancelActiveListeners, dispatch, extra, getState, pause}) {
      cancelActiveListeners();
      if (appStopped.match(action)) {
        return;
      }
      const token = await pause(extra.platform.tokenStorage.getToken().catch(() => undefined));
      hasReadFailed = token === undefined;
      if (hasReadFailed) {
        dispatch(sessionRestoreFailed());
      } else if (selectToken(getState()) === null) {
        dispatch(token ? sessionStarted({token}) : sessionEnded());
      }
    },
  });
}

export function registerSessionListeners(startListening: StartListening): void {
  registerRestoreListener(startListening);

  startListening({
    actionCreator: sessionEnded,
    async effect(_action, {dispatch, extra, getOriginalState}) {
      const hadToken = selectToken(getOriginalState()) !== null;
      dispatch(baseApi.util.resetApiState());
      if (hadToken) {
        await extra.platform.tokenStorage.removeToken();
      }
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

  // `sessionEnded` also fires at a signed-out launch, which completes an interrupted sign-out.
  startListening({
    matcher: isAnyOf(sessionEnded, teamAccessEnded),
    effect: (_action, {extra}) => extra.platform.fileSystem.deleteCachedFiles(),
  });
}
