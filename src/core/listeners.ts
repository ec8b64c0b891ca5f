import {registerReminderListeners} from '../services/contacts/reminderSync';
import {registerFeedListeners} from '../services/feed/feedSync';
import {registerKeyboardListeners} from '../services/keyboard/keyboardSync';
import {registerLibraryListeners} from '../services/library/librarySync';
import {registerPurchaseListeners} from '../services/purchases/purchases';
import {registerPushListeners} from '../services/push/push';
import {registerRealtimeListeners} from '../services/realtime/realtime';
import {registerSessionListeners} from '../services/session/session';
import {registerRevocationListeners} from '../services/session/sessionRevocation';
import {registerExpiryListeners} from '../services/session/subscriptionExpiry';
import {registerShareQueueListeners} from '../services/shares/shareQueue';
import {registerShareListeners} from '../services/shares/shareSync';
import type {StartListening} from '../services/state';
import {registerTeamListeners} from '../services/teams/teamSync';
import {registerUploadListeners} from '../services/uploads/uploadJobs';

export function registerListeners(startListening: StartListening): void {
  registerSessionListeners(startListening);
  registerRevocationListeners(startListening);
  registerExpiryListeners(startListening);
  registerPurchaseListeners(startListening);
  registerTeamListeners(startListening);
  registerRealtimeListeners(startListening);
  registerLibraryListeners(startListening);
  registerKeyboardListeners(startListening);
  registerFeedListeners(startListening);
  registerPushListeners(startListening);
  registerReminderListeners(startListening);
  registerShareListeners(startListening);
  registerShareQueueListeners(startListening);
  registerUploadListeners(startListening);
}
