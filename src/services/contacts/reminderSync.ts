import {isAnyOf} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import moment from 'moment';
import type {Platform} from '../../platform/Platform';
import {appForegrounded, sessionEnded, teamAccessEnded} from '../actions';
import type {AppEnvironment} from '../environment';
import {generatedApi, type ListRemindersApiResponse, type Reminder} from '../generated/api';
import {fetchWithoutStore} from '../push/fetchWithoutStore';
import {realtimeConnected} from '../realtime/realtimeEvents';
import {selectActiveTeamId} from '../session/session.slice';
import type {StartListening} from '../state';

/** iOS keeps 64 scheduled notifications of an app, and notifee 50 on Android. */
const MAX_SCHEDULED_COUNT = 50;
const REMINDER_HOUR = 9;
const SCHEDULED_DATES_KEY = 'reminders.scheduledDates';

/** The dates of the reminders that were handed to the system, by contact ID. */
type ScheduledDates = Record<string, string>;

const syncMutex = new Mutex();

function getReminderTime({reminderDate}: Reminder): number {
  return moment(reminderDate).hour(REMINDER_HOUR).valueOf();
}

async function scheduleReminders(
  {keyValueStorage, notifications}: Platform,
  reminders: Reminder[],
): Promise<void> {
  const storedText = await keyValueStorage.getItem(SCHEDULED_DATES_KEY);
  const previousDates: ScheduledDates = JSON.parse(storedText ?? '{}');
  const wasScheduled = (reminder: Reminder): boolean =>
    previousDates[reminder.contactId] === reminder.reminderDate;
  const now = Date.now();
  const dueReminders = reminders.filter(reminder => getReminderTime(reminder) <= now);
  const upcomingReminders = reminders.slice(
    dueReminders.length,
    dueReminders.length + MAX_SCHEDULED_COUNT,
  );
  // One that was set in the keyboard may be due before the app runs. It is shown late.
  const missedReminders = dueReminders.filter(
    reminder => !wasScheduled(reminder) && moment(reminder.reminderDate).isSame(now, 'day'),
  );
  const current = [...dueReminders.filter(wasScheduled), ...missedReminders, ...upcomingReminders];

  const unchangedIds = current.filter(wasScheduled).map(reminder => reminder.contactId);
  for (const contactId of Object.keys(previousDates)) {
    if (!unchangedIds.includes(contactId)) {
      await notifications.cancelReminder(contactId);
    }
  }
  const dates = Object.fromEntries(current.map(row => [row.contactId, row.reminderDate]));
  await keyValueStorage.setItem(SCHEDULED_DATES_KEY, JSON.stringify(dates));
  // Scheduling again replaces a notification, which applies a new name or time zone.
  for (const reminder of [...missedReminders, ...upcomingReminders]) {
    await notifications.scheduleReminder({
      contactId: reminder.contactId,
      title: `Follow up with ${reminder.name}`,
      body: [reminder.label, 'You set a reminder for today.'].filter(Boolean).join(' · '),
      time: getReminderTime(reminder),
    });
  }
}

/** Makes the phone's notifications match the server's reminders, wherever those were set. */
export function syncReminders(environment: AppEnvironment): Promise<void> {
  return syncMutex.runExclusive(async () => {
    const reply = await fetchWithoutStore<ListRemindersApiResponse>(environment, '/reminders');
    if (reply) {
      await scheduleReminders(environment.platform, reply.reminders);
    }
  });
}

const {endpoints} = generatedApi;

const mayChangeReminders = isAnyOf(
  realtimeConnected,
  appForegrounded,
  endpoints.updateContact.matchFulfilled,
  endpoints.mergeContacts.matchFulfilled,
  endpoints.deleteContact.matchFulfilled,
  endpoints.confirmShare.matchFulfilled,
  endpoints.deleteShare.matchFulfilled,
  endpoints.markFollowUp.matchFulfilled,
  endpoints.unmarkFollowUp.matchFulfilled,
);

export function registerReminderListeners(startListening: StartListening): void {
  startListening({
    predicate(action, state, previousState) {
      // After a sign-in, the socket can connect before the account has loaded.
      const isTeamNew =
        endpoints.getAccount.matchFulfilled(action) && selectActiveTeamId(previousState) === null;
      return (mayChangeReminders(action) || isTeamNew) && selectActiveTeamId(state) !== null;
    },
    // After a failure, the next connection or background fetch tries again.
    effect: (_action, {extra}) => syncReminders(extra).catch(() => undefined),
  });

  startListening({
    matcher: isAnyOf(sessionEnded, teamAccessEnded),
    async effect(_action, {extra: {platform}}) {
      await scheduleReminders(platform, []);
      // A sync that was running may have scheduled them again.
      await syncMutex.runExclusive(() => scheduleReminders(platform, []));
    },
  });
}
