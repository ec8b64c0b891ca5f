import {cleanupAsync, configure} from '@testing-library/react-native/pure';
import fc from 'fast-check';
import {setUpTests} from 'react-native-reanimated';
import {stopRunningStores} from './runningStores';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./FakeModal').FakeModal,
}));

// The library's own cleanup yields first, and a response would then update the tree outside `act`.
afterEach(cleanupAsync);
afterEach(stopRunningStores);

setUpTests();
configure({asyncUtilTimeout: 30_000});
fc.configureGlobal({seed: 20270110});
