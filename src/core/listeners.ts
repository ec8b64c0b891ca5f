import {registerFeedListeners} from '../services/feedSync';
import {registerKeyboardListeners} from '../services/keyboardSync';
import {registerLibraryListeners} from '../services/librarySync';
import {registerPurchaseListeners} from '../services/purchases';
import {registerPushListeners} from '../services/push';
import {registerRealtimeListeners} from '../services/realtime';
import {registerSessionListeners} from '../services/session';
import {registerRevocationListeners} from '../services/sessionRevocation';
import {registerShareQueueListeners} from '../services/shareQueue';
import {registerShareListeners} from '../services/shareSync';
import type {StartListening} from '../services/state';
import {registerTeamListeners} from '../services/teamSync';
import {registerUploadListeners} from '../services/uploads/uploadJobs';

export function registerListeners(startListening: StartListening): void {
  registerSessionListeners(startListening);
  registerRevocationListeners(startListening);
  registerPurchaseListeners(startListening);
  registerTeamListeners(startListening);
  registerRealtimeListeners(startListening);
  registerLibraryListeners(startListening);
  registerKeyboardListeners(startListening);
  registerFeedListeners(startListening);
  registerPushListeners(startListening);
  registerShareListeners(startListening);
  registerShareQueueListeners(startListening);
  registerUploadListeners(startListening);
}
