import {configureStore, createListenerMiddleware, type Store} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {persistStore, type Persistor} from 'redux-persist';
import {appForegrounded, appStarted, appStopped, connectivityChanged} from '../services/actions';
import {baseApi} from '../services/baseApi';
import type {AppEnvironment} from '../services/environment';
import type {AppDispatch, RootState} from '../services/state';
import {registerListeners} from './listeners';
import {createRootReducer} from './rootReducer';

interface AppStore {
  store: Store<RootState> & {dispatch: AppDispatch};
  persistor: Persistor;
  /** Call this once the persisted slices are read. Returns the function that stops the services. */
  startServices(): () => void;
}

export function createStore(environment: AppEnvironment): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, AppEnvironment>({
    extra: environment,
  });
  registerListeners(listeners.startListening);

  const store = configureStore({
    reducer: createRootReducer(environment.platform.keyValueStorage),
    middleware: getDefaultMiddleware =>
      // Both checks walk the whole state on every action, which is slow with a large library.
      getDefaultMiddleware({
        thunk: {extraArgument: environment},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });
  const persistor = persistStore(store);

  function startServices(): () => void {
    const {onFocus, onOnline, onOffline} = baseApi.internalActions;
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        store.dispatch(onFocus());
        store.dispatch(appForegrounded());
      }
    });
    const unsubscribeFromNetwork = environment.platform.networkStatus.subscribe(isOnline => {
      if (isOnline !== store.getState().connectivity.isOnline) {
        store.dispatch(connectivityChanged(isOnline));
        store.dispatch(isOnline ? onOnline() : onOffline());
      }
    });
    store.dispatch(appStarted());

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      store.dispatch(appStopped());
      store.dispatch(baseApi.util.resetApiState());
    };
  }

  return {store, persistor, startServices};
}
