import {createMemoryStorage} from '../../test/support/createFakePlatform';
import {createPushService} from './createPushService';

const message = {id: 'message-1', shareId: 'share-1', title: 'Sam opened your video', body: ''};

function startService(storage = createMemoryStorage()) {
  const service = createPushService(storage, 'android');
  const listener = jest.fn();
  service.onMessage(listener);
  return {service, listener, storage};
}

test('the token survives a restart', async () => {
  const {service, storage} = startService();
  const registration = await service.register();
  expect(await startService(storage).service.register()).toEqual(registration);
});

test('simultaneous deliveries report a message once', async () => {
  const {service, listener} = startService();
  await Promise.all([service.receiveMessages([message]), service.receiveMessages([message])]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a message is not reported again after a restart', async () => {
  const {service, storage} = startService();
  await service.receiveMessages([message]);
  const restarted = startService(storage);
  await restarted.service.receiveMessages([message]);
  expect(restarted.listener).not.toHaveBeenCalled();
});

test('a message that failed to show is reported on its next delivery', async () => {
  const {service, listener} = startService();
  listener.mockRejectedValueOnce(new Error('display failed'));
  await expect(service.receiveMessages([message])).rejects.toThrow('display failed');
  await service.receiveMessages([message]);
  expect(listener).toHaveBeenCalledTimes(2);
});
