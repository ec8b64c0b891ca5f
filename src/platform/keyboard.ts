export interface KeyboardSession {
  serverUrl: string;
  userId: string;
  token: string;
}

/** The file that both keyboards read. `test/vectors/keyboardCache.json` is an example. */
export interface KeyboardCache {
  formatVersion: 2;
  userId: string;
  etag: string;
  categories: {id: string; name: string; icon: string}[];
  items: {
    id: string;
    categoryId: string;
    type: string;
    title: string;
    durationSec: number | null;
    sortIndex: number;
    versions: {id: string; label: string; body: string}[];
    guideBody: string | null;
    pageCount: number | null;
    pictures: {id: string}[];
  }[];
}

export interface KeyboardStatus {
  isEnabled: boolean;
  /** Whether the keyboard may use the network. On Android it equals `isEnabled`. */
  hasFullAccess: boolean;
}

/** The app's side of the native keyboard. Start a write only after the previous one has settled. */
export interface KeyboardBridge {
  /** Selects the set-up guide. */
  operatingSystem: 'android' | 'ios';
  setSession(session: KeyboardSession): Promise<void>;
  /** Also deletes the library cache and the keyboard's preferences. */
  clearSession(): Promise<void>;
  /** `cacheJson` is a serialized `KeyboardCache`. */
  writeLibraryCache(cacheJson: string): Promise<void>;
  clearLibraryCache(): Promise<void>;
  getStatus(): Promise<KeyboardStatus>;
  openSettings(): Promise<void>;
}
