import {createShareSheet} from './shareSheet';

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

test('on iOS, a dismissed sheet is cancelled and does not reject', async () => {
  mockOpen.mockResolvedValue({success: false, message: 'CANCELED'});
  expect(await createShareSheet(null).shareText('Hi Dana')).toBe('cancelled');
});

test('on Android, a dismissed chooser is cancelled', async () => {
  const shareSheet = createShareSheet({shareText: async () => false});
  expect(await shareSheet.shareText('Hi Dana')).toBe('cancelled');
});

test("on Android, a chosen app completes the share despite the library's cancellation", async () => {
  mockOpen.mockResolvedValue({success: false, message: 'CANCELED'});
  const shareSheet = createShareSheet({shareText: async () => true});
  expect(await shareSheet.shareText('Hi Dana')).toBe('completed');
});
