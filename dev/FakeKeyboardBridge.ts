import type {
  KeyboardBridge,
  KeyboardCache,
  KeyboardSession,
  KeyboardStatus,
} from '../src/platform/keyboard';

/** Holds in memory what the native module would store. Assign `status` to simulate the settings. */
export class FakeKeyboardBridge implements KeyboardBridge {
  operatingSystem: KeyboardBridge['operatingSystem'] = 'ios';
  status: KeyboardStatus = {isEnabled: false, hasFullAccess: false};
  session: KeyboardSession | null = null;
  cache: KeyboardCache | null = null;

  async setSession(session: KeyboardSession): Promise<void> {
    this.session = session;
  }

  async clearSession(): Promise<void> {
    this.session = null;
    this.cache = null;
  }

  async writeLibraryCache(cacheJson: string): Promise<void> {
    this.cache = JSON.parse(cacheJson);
  }

  async clearLibraryCache(): Promise<void> {
    this.cache = null;
  }

  async getStatus(): Promise<KeyboardStatus> {
    return this.status;
  }

  /** Acts as a user who switches everything on. */
  async openSettings(): Promise<void> {
    this.status = {isEnabled: true, hasFullAccess: true};
  }
}
