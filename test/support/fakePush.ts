import {FakePush} from '../../dev/FakePush';
import {createPushService} from '../../src/platform/createPushService';

function createFakeNotifications() {
  let pressListener;
  const remindersByContactId = new Map();
  return {
    listReminders: () => [...remindersByContactId.values()],
    scheduleReminder: async reminder => {
      remindersByContactId.set(reminder.contactId, reminder);
    },
    cancelReminder: async contactId => {
      remindersByContactId.delete(contactId);
    },
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    showMessage: jest.fn(async () => undefined),
    removeAll: jest.fn(async () => remindersByContactId.clear()),
    registerHandlers: jest.fn(),
    onPress: jest.fn(listener => {
      pressListener = listener;
      return () => (pressListener = undefined);
    }),
    pressNotification: shareId => pressListener({shareId}),
    pressReminder: contactId => pressListener({contactId}),
  };
}

export function createFakePushCapabilities(storage) {
  const backgroundFetch = {registerTask: task => Object.assign(backgroundFetch, {runTask: task})};
  return {
    backgroundFetch,
    notifications: createFakeNotifications(),
    push: new FakePush(createPushService(storage, 'ios'), jest.fn()),
  };
}
