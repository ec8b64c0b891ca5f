import {isAnyOf} from '@reduxjs/toolkit';
import {realtimeConnected, shareProgressReceived} from './realtimeEvents';
import {sharesApi} from './shares.api';
import type {StartListening} from './state';

export function registerShareListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(shareProgressReceived, realtimeConnected),
    effect(_action, {dispatch}) {
      dispatch(sharesApi.util.invalidateTags(['Shares']));
    },
  });
}
