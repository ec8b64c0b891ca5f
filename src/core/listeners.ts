import {registerLibraryListeners} from '../services/librarySync';
import {registerRealtimeListeners} from '../services/realtime';
import {registerSessionListeners} from '../services/session';
import {registerShareListeners} from '../services/shareSync';
import type {StartListening} from '../services/state';

export function registerListeners(startListening: StartListening): void {
  registerSessionListeners(startListening);
  registerRealtimeListeners(startListening);
  registerLibraryListeners(startListening);
  registerShareListeners(startListening);
}
