import {FakePush} from '../../dev/FakePush';
import {createPushService} from '../../src/platform/createPushService';

function createFakeNotifications() {
  let pressListener;
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    showMessage: jest.fn(async () => undefined),
    removeAll: jest.fn(async () => undefined),
    registerHandlers: jest.fn(),
    onPress: jest.fn(listener => {
      pressListener = listener;
      return () => (pressListener = undefined);
    }),
    pressNotification: shareId => pressListener(shareId),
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
