import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {networkStatus} from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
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

test("unsubscribing removes the library's listener", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockImplementation(() => unsubscribe);
  networkStatus.subscribe(jest.fn())();
  expect(unsubscribe).toHaveBeenCalled();
});

test('the state is read again when the app returns to the foreground', () => {
  networkStatus.subscribe(jest.fn());
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('the third-party reachability probe is off', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});
