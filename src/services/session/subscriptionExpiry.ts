import {isAnyOf} from '@reduxjs/toolkit';
import {accessChanged, appForegrounded, appStopped, sessionEnded, sessionStarted} from '../actions';
import type {Subscription} from '../generated/api';
import {selectIsOnline} from '../realtime/connectivity.slice';
import type {StartListening} from '../state';
import {accountApi} from './account.api';
import {expirySuspected, selectAccount, selectIsSubscribed} from './session.slice';

const DAY_MS = 24 * 60 * 60 * 1000;
/** The store renews by itself, and the phone may not have heard of it yet. */
const RENEWAL_ALLOWANCE_MS = 3 * DAY_MS;

function getAccessEndMs({source, expiresAt}: Subscription): number {
  return Date.parse(expiresAt ?? '') + (source === 'store' ? RENEWAL_ALLOWANCE_MS : 0);
}

const isAccountLoaded = accountApi.endpoints.getAccount.matchFulfilled;

/** Ends access by the phone's clock, for when the server cannot say that the subscription ended. */
export function registerExpiryListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, appForegrounded, isAccountLoaded, sessionEnded, appStopped),
    async effect(action, {cancelActiveListeners, delay, dispatch, getState}) {
      cancelActiveListeners();
      const account = selectAccount(getState());
      if (!account || !selectIsSubscribed(getState()) || appStopped.match(action)) {
        return;
      }
      const remainingMs = getAccessEndMs(account.subscription) - Date.now();
      // The server has just called it active, so the phone's clock is ahead.
      const isClockWrong = remainingMs <= 0 && isAccountLoaded(action);
      // A later end is checked again at the next return to the foreground.
      if (isClockWrong || remainingMs > DAY_MS) {
        return;
      }
      if (remainingMs > 0) {
        await delay(remainingMs);
      }
      dispatch(expirySuspected(selectIsOnline(getState())));
      dispatch(accessChanged());
    },
  });
}
