import {AppState, Platform} from 'react-native';
import {shareSheet} from './shareSheet';

// Only the native module is replaced, so the library's own handling of a cancellation runs.
const mockOpen = jest.fn();
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const nativeShare = {getConstants: () => ({}), open: options => mockOpen(options)};
  return {
    ...registry,
    getEnforcing: name => (name === 'RNShare' ? nativeShare : registry.getEnforcing(name)),
  };
});

const CANCELLATION = {success: false, message: 'CANCELED'};

afterEach(() => jest.restoreAllMocks());

test('on iOS, a dismissed sheet is cancelled and does not reject', async () => {
  mockOpen.mockResolvedValue(CANCELLATION);
  expect(await shareSheet.shareText('Hi Dana')).toBe('cancelled');
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('a reported cancellation counts as completed', async () => {
    mockOpen.mockResolvedValue(CANCELLATION);
    expect(await shareSheet.shareText('Hi Dana')).toBe('completed');
  });

  test('the share completes although the user stays in the other app', async () => {
    mockOpen.mockReturnValue(new Promise(() => undefined));
    const result = shareSheet.shareText('Hi Dana');
    AppState.addEventListener.mock.lastCall[1]('background');
    expect(await result).toBe('completed');
  });
});
