import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {StorePurchase} from '../../platform/billing';
import {sessionEnded} from '../actions';

interface PurchasesState {
  /** Paid for, but not yet accepted by the server, by transaction ID. */
  unconfirmed: Record<string, StorePurchase>;
  /** Why the server refused the last purchase for good, which can happen in the background. */
  refusal: string | null;
}

const initialState: PurchasesState = {unconfirmed: {}, refusal: null};

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    purchaseReceived(state, {payload}: PayloadAction<StorePurchase>) {
      state.unconfirmed[payload.transactionId] = payload;
      state.refusal = null;
    },
    purchaseSettled(
      state,
      {payload}: PayloadAction<{purchase: StorePurchase; refusal: string | null}>,
    ) {
      delete state.unconfirmed[payload.purchase.transactionId];
      state.refusal = payload.refusal;
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectPurchaseRefusal: state => state.refusal,
    selectUnconfirmedPurchase: (state): StorePurchase | undefined =>
      Object.values(state.unconfirmed)[0],
  },
});

export const {purchaseReceived, purchaseSettled} = purchasesSlice.actions;
export const {selectPurchaseRefusal, selectUnconfirmedPurchase} = purchasesSlice.selectors;
