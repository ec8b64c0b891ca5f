import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {StorePurchase} from '../../platform/billing';
import {sessionEnded} from '../actions';

interface PurchasesState {
  /** Paid for, but not yet accepted by the server, by transaction ID. */
  unconfirmed: Record<string, StorePurchase>;
}

const initialState: PurchasesState = {unconfirmed: {}};

export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState,
  reducers: {
    purchaseReceived(state, {payload}: PayloadAction<StorePurchase>) {
      state.unconfirmed[payload.transactionId] = payload;
    },
    purchaseSettled(state, {payload}: PayloadAction<StorePurchase>) {
      delete state.unconfirmed[payload.transactionId];
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectUnconfirmedPurchase: (state): StorePurchase | undefined =>
      Object.values(state.unconfirmed)[0],
  },
});

export const {purchaseReceived, purchaseSettled} = purchasesSlice.actions;
export const {selectUnconfirmedPurchase} = purchasesSlice.selectors;
