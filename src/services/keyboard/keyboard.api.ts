import type {KeyboardStatus} from '../../platform/keyboard';
import {baseApi} from '../baseApi';
import type {AppEnvironment} from '../environment';

/** As a query, the status is shared by all screens and read again when the user returns from Settings. */
const keyboardApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getKeyboardStatus: build.query<KeyboardStatus, void>({
      queryFn: (_argument, {extra}) =>
        (extra as AppEnvironment).platform.keyboardBridge.getStatus().then(
          data => ({data}),
          error => ({error: String(error)}),
        ),
    }),
  }),
});

export const {useGetKeyboardStatusQuery} = keyboardApi;

export function isKeyboardReady({isEnabled, hasFullAccess}: KeyboardStatus): boolean {
  return isEnabled && hasFullAccess;
}
