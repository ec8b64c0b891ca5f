import notifee, {AlarmType, AuthorizationStatus, EventType} from '@notifee/react-native';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {Platform} from 'react-native';
import {createNotifications} from './notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelAllNotifications: jest.fn(),
    createTriggerNotification: jest.fn(),
    createChannel: jest.fn(async channel => channel.id),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const notification = {data: {shareId: 'share-1'}};
const pressEvent = {type: EventType.PRESS, detail: {notification}};

let notifications;
let listener;
beforeEach(() => {
  jest.clearAllMocks();
  notifications = createNotifications();
  notifications.registerHandlers();
  listener = jest.fn();
});

test.each([
  ['android', '&lt;b>A &amp; B opened your video'],
  ['ios', '<b>A & B opened your video'],
])('markup in a name stays text on %s', async (system, expectedTitle) => {
  const replacement = jest.replaceProperty(Platform, 'OS', system);
  await notifications.showMessage({
    shareId: 'share-1',
    title: '<b>A & B opened your video',
    body: '',
  });
  replacement.restore();
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...notification,
    title: expectedTitle,
  });
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('status %s means permission is %s', async (status, expectedResult) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await notifications.hasPermission()).toBe(expectedResult);
});

test('a tap in the foreground is reported', async () => {
  notifications.onPress(listener);
  await notifee.onForegroundEvent.mock.lastCall[0](pressEvent);
  expect(listener.mock.calls).toEqual([[{shareId: 'share-1'}]]);
});

test('a dismissal is not reported', async () => {
  notifications.onPress(listener);
  await notifee.onForegroundEvent.mock.lastCall[0]({...pressEvent, type: EventType.DISMISSED});
  expect(listener).not.toHaveBeenCalled();
});

test('a tap before any listener exists is reported once, later', async () => {
  await notifee.onBackgroundEvent.mock.lastCall[0](pressEvent);
  notifications.onPress(listener)();
  notifications.onPress(listener);
  expect(listener.mock.calls).toEqual([[{shareId: 'share-1'}]]);
});

test('the notification that started the app is reported', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({notification});
  expect(await new Promise(resolve => notifications.onPress(resolve))).toEqual({
    shareId: 'share-1',
  });
});

test('only the first listener asks for the notification that started the app', () => {
  notifications.onPress(listener)();
  notifications.onPress(listener);
  expect(notifee.getInitialNotification).toHaveBeenCalledTimes(1);
});

test('removing the notifications drops an unreported tap', async () => {
  await notifee.onBackgroundEvent.mock.lastCall[0](pressEvent);
  await notifications.removeAll();
  notifications.onPress(listener);
  expect(listener).not.toHaveBeenCalled();
});

describe('a reminder', () => {
  async function scheduleReminder(time) {
    await notifications.scheduleReminder({contactId: 'contact-1', title: 'Maria', body: '', time});
    const [scheduled, trigger] = notifee.createTriggerNotification.mock.lastCall;
    return {scheduled, trigger: validateTrigger(trigger)};
  }

  test('uses an alarm that needs no exact-alarm permission', async () => {
    const {trigger} = await scheduleReminder(Date.now() + 60_000);
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('whose time has passed is one that notifee accepts', async () => {
    const {trigger} = await scheduleReminder(Date.now() - 60_000);
    expect(trigger.timestamp).toBeGreaterThan(Date.now());
  });

  test('reports its contact when tapped', async () => {
    const {scheduled} = await scheduleReminder(Date.now() + 60_000);
    notifications.onPress(listener);
    await notifee.onForegroundEvent.mock.lastCall[0]({
      type: EventType.PRESS,
      detail: {notification: scheduled},
    });
    expect(listener.mock.calls).toEqual([[{contactId: 'contact-1'}]]);
  });
});
