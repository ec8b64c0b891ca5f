import {isAnyOf} from '@reduxjs/toolkit';
import {io, type Socket} from 'socket.io-client';
import {accessChanged, appStopped, sessionEnded, sessionStarted} from '../actions';
import type {AppDispatch, StartListening} from '../state';
import {actionsByEventName, realtimeConnected} from './realtimeEvents';

const REFUSED_RETRY_DELAY_MS = 5_000;

/** Connects and dispatches each event. Returns the function that disconnects. */
function connectSocket(apiBaseUrl: string, token: string, dispatch: AppDispatch): () => void {
  const socket: Socket = io(apiBaseUrl, {auth: {token}, transports: ['websocket'], forceNew: true});
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  for (const [eventName, actionCreator] of Object.entries(actionsByEventName)) {
    socket.on(eventName, payload => dispatch(actionCreator(payload)));
  }
  socket.on('connect', () => dispatch(realtimeConnected()));
  // The server drops a socket whose access changed; reconnecting assigns its rooms again.
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') {
      socket.connect();
      dispatch(accessChanged());
    }
  });
  // Socket.IO retries after a network failure, but not after the server refused the handshake.
  socket.on('connect_error', () => {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
      dispatch(accessChanged());
    }
  });

  return () => {
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}

export function registerRealtimeListeners(startListening: StartListening): void {
  startListening({
    actionCreator: sessionStarted,
    async effect({payload}, {condition, dispatch, extra}) {
      const disconnect = connectSocket(extra.apiBaseUrl, payload.token, dispatch);
      await condition(isAnyOf(sessionEnded, appStopped));
      disconnect();
    },
  });
}
