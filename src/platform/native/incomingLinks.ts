import {Linking} from 'react-native';
import type {IncomingLinks} from '../Platform';
import type {Spec as NativeIncomingLinks} from './specs/NativeIncomingLinks';

/** `nativeModule` is null on Android, where the activity's intent holds the initial link. */
export function createIncomingLinks(
  nativeModule: NativeIncomingLinks | null | undefined,
): IncomingLinks {
  return {
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({url}) => listener(url));
      const initialUrl = nativeModule ? nativeModule.takePendingUrl() : Linking.getInitialURL();
      initialUrl.then(url => url && listener(url));
      return () => subscription.remove();
    },
  };
}
