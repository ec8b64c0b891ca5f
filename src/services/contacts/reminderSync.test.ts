import {waitFor} from '@testing-library/react-native';
import moment from 'moment';
import {getDateAfter} from '../../../test/support/contactFixtures';
import {createFakePlatform} from '../../../test/support/createFakePlatform';
import {server} from '../../../test/support/server';
import {startStore} from '../../../test/support/startStore';
import {sessionEnded} from '../actions';
import {startPush} from '../push/push';

let platform;
beforeEach(() => {
  platform = createFakePlatform();
  startPush({platform, apiBaseUrl: server.url});
});

afterEach(() => jest.restoreAllMocks());

function serveReminders(dayCounts: number[]) {
  const reminders = dayCounts.map((dayCount, index) => ({
    contactId: `contact-${index}`,
    name: 'Maria',
    label: null,
    reminderDate: getDateAfter(dayCount),
  }));
  server.setReply('GET /reminders', {reminders});
}

async function fetchInBackground(dayCounts: number[]) {
  serveReminders(dayCounts);
  await platform.backgroundFetch.runTask();
  return platform.notifications.listReminders();
}

function setHour(hour: number) {
  jest.spyOn(Date, 'now').mockReturnValue(moment().hour(hour).valueOf());
}

test('a background fetch schedules a reminder for 9 on its local day', async () => {
  const time = moment().add(1, 'day').hour(9).startOf('hour').valueOf();
  expect(await fetchInBackground([1])).toMatchObject([{title: 'Follow up with Maria', time}]);
});

test('only the earliest 50 are scheduled', async () => {
  const reminders = await fetchInBackground(Array.from({length: 70}, (_, index) => index + 1));
  expect([reminders.length, reminders.at(-1).contactId]).toEqual([50, 'contact-49']);
});

test('one that the server no longer has is cancelled', async () => {
  await fetchInBackground([1]);
  expect(await fetchInBackground([])).toEqual([]);
});

test('a failed fetch keeps what is scheduled', async () => {
  await fetchInBackground([1]);
  server.setReply('GET /reminders', undefined, 502);
  await platform.backgroundFetch.runTask();
  expect(platform.notifications.listReminders()).toHaveLength(1);
});

test("one for today that the phone learns of late is shown, and yesterday's is not", async () => {
  setHour(11);
  expect(await fetchInBackground([-1, 0])).toMatchObject([{contactId: 'contact-1'}]);
});

test('one whose alarm is a little late is not cancelled', async () => {
  setHour(8);
  await fetchInBackground([0]);
  setHour(9);
  expect(await fetchInBackground([0])).toHaveLength(1);
});

test('one that was shown is not shown again', async () => {
  setHour(11);
  await fetchInBackground([0]);
  await platform.notifications.removeAll();
  expect(await fetchInBackground([0])).toEqual([]);
});

test('signing out cancels them', async () => {
  serveReminders([1]);
  const {dispatch} = await startStore(server, platform);
  await waitFor(() => expect(platform.notifications.listReminders()).toHaveLength(1));
  dispatch(sessionEnded());
  await waitFor(() => expect(platform.notifications.listReminders()).toEqual([]));
});
