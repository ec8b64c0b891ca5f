import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** On iOS only, where the app can be running in the background before a link opens it. */
export interface Spec extends TurboModule {
  /**
   * Resolves to the last link that arrived before the first call, once. Every later link is a `url`
   * event of `Linking`, so subscribe to that event first.
   */
  takePendingUrl(): Promise<string | null>;
}

export default TurboModuleRegistry.get<Spec>('IncomingLinks');
