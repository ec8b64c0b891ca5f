import {isAnyOf} from '@reduxjs/toolkit';
import axios from 'axios';
import {appForegrounded, appStarted, connectivityChanged, sessionStarted} from '../actions';
import {REQUEST_TIMEOUT_MS} from '../baseApi';
import type {AppEnvironment} from '../environment';
import {selectIsOnline} from '../realtime/connectivity.slice';
import type {AppThunk, StartListening} from '../state';
import {selectToken} from './session.slice';

/** Bypasses the query layer, which sends only the current session's token. */
async function deleteSession(apiBaseUrl: string, token: string): Promise<void> {
  await axios.delete('/auth/session', {
    baseURL: apiBaseUrl,
    headers: {Authorization: `Bearer ${token}`},
    timeout: REQUEST_TIMEOUT_MS,
    // A 401 means that the session is already revoked.
    validateStatus: status => status === 204 || status === 401,
  });
}

/** Revokes the current session, or stores its token for a later attempt. Never rejects. */
export function revokeSession(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {apiBaseUrl, platform}) => {
    const token = selectToken(getState());
    if (token !== null) {
      await deleteSession(apiBaseUrl, token)
        .catch(() => platform.unrevokedTokenStorage.setToken(token))
        .catch(() => undefined);
    }
  };
}

async function revokeStoredSession({apiBaseUrl, platform}: AppEnvironment): Promise<void> {
  const token = await platform.unrevokedTokenStorage.getToken();
  if (token !== null) {
    await deleteSession(apiBaseUrl, token);
    await platform.unrevokedTokenStorage.removeToken();
  }
}

const isRetryTrigger = isAnyOf(appStarted, appForegrounded, connectivityChanged, sessionStarted);

export function registerRevocationListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state) => isRetryTrigger(action) && selectIsOnline(state),
    // After a failure the token stays stored for the next trigger.
    effect: (_action, {extra}) => revokeStoredSession(extra).catch(() => undefined),
  });
}
