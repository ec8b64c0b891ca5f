import {isAnyOf} from '@reduxjs/toolkit';
import axios from 'axios';
import {appForegrounded, appStarted, connectivityChanged, sessionStarted} from '../actions';
import {REQUEST_TIMEOUT_MS} from '../baseApi';
import type {AppEnvironment} from '../environment';
import {selectIsOnline} from '../realtime/connectivity.slice';
import type {StartListening} from '../state';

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

/** Keeps `token` until the server has revoked it, which it asks for without waiting. */
export async function scheduleRevocation(
  environment: AppEnvironment,
  token: string,
): Promise<void> {
  const {apiBaseUrl, platform} = environment;
  const isStored = await platform.unrevokedTokenStorage.setToken(token).then(
    () => true,
    () => false,
  );
  const revocation = isStored ? revokeStoredSession(environment) : deleteSession(apiBaseUrl, token);
  revocation.catch(() => undefined);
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
