import NetInfo from '@react-native-community/netinfo';
import {networkStatus} from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as online %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(notify => notify({isConnected}));
  networkStatus.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});

test("subscribing returns the library's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockImplementation(() => unsubscribe);
  expect(networkStatus.subscribe(jest.fn())).toBe(unsubscribe);
});

test('the third-party reachability probe is off', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});
