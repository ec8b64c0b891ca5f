import {isAnyOf} from '@reduxjs/toolkit';
import type {StorePurchase} from '../../platform/billing';
import {
  appForegrounded,
  appStopped,
  connectivityChanged,
  sessionEnded,
  sessionStarted,
} from '../actions';
import type {Subscription} from '../generated/api';
import {getErrorMessage, hasProblemCode} from '../problem';
import {accountApi} from '../session/account.api';
import {selectToken} from '../session/session.slice';
import type {AppThunk, StartListening} from '../state';
import {purchaseReceived, purchaseSettled} from './purchases.slice';

/** Sending the purchase again cannot change these refusals. */
const FINAL_PROBLEM_CODES = ['purchase_in_use', 'invalid_purchase'];

/**
 * Sends a purchase to the server, and finishes it in the store once the server has accepted it or
 * refused it for good. Resolves to the user's subscription.
 */
export function confirmPurchase(purchase: StorePurchase): AppThunk<Promise<Subscription>> {
  return async (dispatch, _getState, {platform}) => {
    const {productId, purchaseToken} = purchase;
    dispatch(purchaseReceived(purchase));
    const {data: subscription, error} = await dispatch(
      accountApi.endpoints.verifyPurchase.initiate({productId, purchaseToken}, {track: false}),
    );
    const isRefused = FINAL_PROBLEM_CODES.some(code => hasProblemCode(error, code));
    if (subscription || isRefused) {
      dispatch(purchaseSettled({purchase, refusal: isRefused ? getErrorMessage(error) : null}));
      await platform.billing.finishPurchase(purchase);
    }
    if (!subscription) {
      throw error;
    }
    return subscription;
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
