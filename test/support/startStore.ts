import {waitFor} from '@testing-library/react-native';
import {createStore} from '../../src/core/createStore';
import {accountApi} from '../../src/services/session/account.api';
import {createFakePlatform} from './createFakePlatform';
import {storeStopFunctions} from './runningStores';

/** The app's store and services without its screens. Reuse `platform` to simulate a restart. */
export async function launchStore(server, platform = createFakePlatform()) {
  const {store, persistor, startServices} = createStore({platform, apiBaseUrl: server.url});
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  const stopServices = startServices();

  async function stopStore() {
    stopServices();
    await persistor.flush();
  }
  storeStopFunctions.push(stopStore);
  return {...store, platform, stopStore};
}

/** Launches the store, and waits until the session and the library are loaded. */
export async function startStore(server, platform?) {
  const app = await launchStore(server, platform);
  await waitFor(() => expect(app.getState().session.isRestored).toBe(true));
  // The root navigator does this in the app.
  app.dispatch(accountApi.endpoints.getAccount.initiate());
  await waitFor(() => expect(app.getState().library.etag).not.toBeNull());
  return app;
}
