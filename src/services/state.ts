import {
  type StateFromReducersMapObject,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {baseApi} from './baseApi';
import type {AppEnvironment} from './environment';
import {connectivitySlice} from './slices/connectivity.slice';
import {feedSlice} from './slices/feed.slice';
import {librarySlice} from './slices/library.slice';
import {onboardingSlice} from './slices/onboarding.slice';
import {playbackSlice} from './slices/playback.slice';
import {purchasesSlice} from './slices/purchases.slice';
import {sessionSlice} from './slices/session.slice';
import {shareQueueSlice} from './slices/shareQueue.slice';
import {unsavedTextSlice} from './slices/unsavedText.slice';
import {uploadsSlice} from './slices/uploads.slice';

/** The store's reducers before persistence wraps them, declared here so that services have types. */
export const reducers = {
  api: baseApi.reducer,
  connectivity: connectivitySlice.reducer,
  feed: feedSlice.reducer,
  library: librarySlice.reducer,
  onboarding: onboardingSlice.reducer,
  playback: playbackSlice.reducer,
  purchases: purchasesSlice.reducer,
  session: sessionSlice.reducer,
  shareQueue: shareQueueSlice.reducer,
  unsavedText: unsavedTextSlice.reducer,
  uploads: uploadsSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;
export type AppDispatch = ThunkDispatch<RootState, AppEnvironment, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppEnvironment, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, AppEnvironment>;
