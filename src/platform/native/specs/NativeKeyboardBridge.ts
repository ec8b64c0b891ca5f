import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type KeyboardStatus = {
  isEnabled: boolean;
  /** Whether the keyboard may use the network. Android has no such switch, so it equals `isEnabled` there. */
  hasFullAccess: boolean;
};

export interface Spec extends TurboModule {
  /** Stores the session that the keyboard sends its requests with. */
  setSession(serverUrl: string, userId: string, token: string): Promise<void>;
  /** Deletes the session, the library cache and the keyboard's preferences. */
  clearSession(): Promise<void>;
  /** Atomically replaces the library cache with the file at `stagedPath`, and removes that file. */
  commitLibraryCache(stagedPath: string): Promise<void>;
  clearLibraryCache(): Promise<void>;
  getStatus(): Promise<KeyboardStatus>;
  /** Opens the system settings page on which the user enables the keyboard. */
  openSettings(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyboardBridge');
