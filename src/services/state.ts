import {
  type StateFromReducersMapObject,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {baseApi} from './baseApi';
import type {AppEnvironment} from './environment';
import {feedSlice} from './feed/feed.slice';
import {playbackSlice} from './feed/playback.slice';
import {librarySlice} from './library/library.slice';
import {purchasesSlice} from './purchases/purchases.slice';
import {connectivitySlice} from './realtime/connectivity.slice';
import {onboardingSlice} from './session/onboarding.slice';
import {sessionSlice} from './session/session.slice';
import {followUpSlice} from './shares/followUp.slice';
import {shareQueueSlice} from './shares/shareQueue.slice';
import {suggestionsSlice} from './suggestions/suggestions.slice';
import {unsavedTextSlice} from './unsavedText/unsavedText.slice';
import {conversionsSlice} from './uploads/conversions.slice';
import {uploadsSlice} from './uploads/uploads.slice';

/** The store's reducers before persistence wraps them, declared here so that services have types. */
export const reducers = {
  api: baseApi.reducer,
  connectivity: connectivitySlice.reducer,
  conversions: conversionsSlice.reducer,
  feed: feedSlice.reducer,
  followUp: followUpSlice.reducer,
  library: librarySlice.reducer,
  onboarding: onboardingSlice.reducer,
  playback: playbackSlice.reducer,
  purchases: purchasesSlice.reducer,
  session: sessionSlice.reducer,
  shareQueue: shareQueueSlice.reducer,
  suggestions: suggestionsSlice.reducer,
  unsavedText: unsavedTextSlice.reducer,
  uploads: uploadsSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof reducers>;
export type AppDispatch = ThunkDispatch<RootState, AppEnvironment, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppEnvironment, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, AppEnvironment>;
