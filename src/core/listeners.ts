import {registerLibraryListeners} from '../services/librarySync';
import {registerRealtimeListeners} from '../services/realtime';
import {registerSessionListeners} from '../services/session';
import {registerShareQueueListeners} from '../services/shareQueue';
import {registerShareListeners} from '../services/shareSync';
import type {StartListening} from '../services/state';
import {registerUploadListeners} from '../services/uploads/uploadJobs';

export function registerListeners(startListening: StartListening): void {
  registerSessionListeners(startListening);
  registerRealtimeListeners(startListening);
  registerLibraryListeners(startListening);
  registerShareListeners(startListening);
  registerShareQueueListeners(startListening);
  registerUploadListeners(startListening);
}
