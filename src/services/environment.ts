import type {Platform} from '../platform/Platform';

/** What the entry point passes in. Thunks and listeners receive it as `extra`. */
export interface AppEnvironment {
  platform: Platform;
  apiBaseUrl: string;
}
