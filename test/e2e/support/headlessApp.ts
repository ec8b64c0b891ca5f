import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {appStopped, connectivityChanged, sessionStarted} from '../../../src/services/actions';
import {baseApi} from '../../../src/services/baseApi';
import {accountApi} from '../../../src/services/session/account.api';
import {registerShareQueueListeners} from '../../../src/services/shares/shareQueue';
import {reducers} from '../../../src/services/state';

/** The app's store and share queue without screens. Pass the same `rows` to simulate a restart. */
export async function launchHeadlessApp({apiBaseUrl, token, rows, shareSheet}) {
  let isRunning = true;
  const keyValueStorage = {
    getItem: async key => rows.get(key) ?? null,
    setItem: async (key, value) => isRunning && rows.set(key, value),
  };
  const environment = {apiBaseUrl, platform: {keyValueStorage, shareSheet}};
  const listeners = createListenerMiddleware({extra: environment});
  registerShareQueueListeners(listeners.startListening);
  const store = configureStore({
    reducer: reducers,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: environment},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  store.dispatch(sessionStarted({token}));
  await store.dispatch(accountApi.endpoints.getAccount.initiate()).unwrap();

  return {
    ...store,
    setOnline: isOnline => store.dispatch(connectivityChanged(isOnline)),
    /** Like the end of the process: nothing is stored or sent afterwards. */
    kill() {
      isRunning = false;
      store.dispatch(appStopped());
      listeners.clearListeners();
      store.dispatch(baseApi.util.resetApiState());
    },
  };
}
