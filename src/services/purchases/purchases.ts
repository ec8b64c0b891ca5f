import {isAnyOf} from '@reduxjs/toolkit';
import type {StorePurchase} from '../../platform/billing';
import {
  appForegrounded,
  appStopped,
  connectivityChanged,
  sessionEnded,
  sessionStarted,
} from '../actions';
import {hasProblemCode} from '../problem';
import {accountApi} from '../session/account.api';
import {selectToken} from '../session/session.slice';
import type {AppThunk, StartListening} from '../state';
import {purchaseReceived, purchaseSettled} from './purchases.slice';

/** Sends a purchase to the server, and finishes it in the store once the server has accepted it. */
export function confirmPurchase(purchase: StorePurchase): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform}) => {
    const {productId, purchaseToken} = purchase;
    dispatch(purchaseReceived(purchase));
    const {error} = await dispatch(
      accountApi.endpoints.verifyPurchase.initiate({productId, purchaseToken}, {track: false}),
    );
    // Another account's purchase must not keep this user from buying their own.
    if (!error || hasProblemCode(error, 'purchase_in_use')) {
      dispatch(purchaseSettled(purchase));
    }
    if (error) {
      throw error;
    }
    await platform.billing.finishPurchase(purchase);
  };
}

/** A purchase that fails here stays unfinished in the store, so the next trigger retries it. */
function confirmInBackground(purchases: StorePurchase[]): AppThunk<Promise<unknown>> {
  return dispatch =>
    Promise.allSettled(purchases.map(purchase => dispatch(confirmPurchase(purchase))));
}

export function registerPurchaseListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, appForegrounded, connectivityChanged),
    async effect(_action, {dispatch, extra, getState}) {
      if (selectToken(getState()) !== null) {
        const {unfinishedPurchases} = await extra.platform.billing.getStatus();
        await dispatch(confirmInBackground(unfinishedPurchases));
      }
    },
  });

  startListening({
    actionCreator: sessionStarted,
    async effect(_action, {condition, dispatch, extra}) {
      const unsubscribe = extra.platform.billing.subscribeToUpdates(purchase =>
        dispatch(confirmInBackground([purchase])),
      );
      await condition(isAnyOf(sessionEnded, appStopped));
      unsubscribe();
    },
  });
}
