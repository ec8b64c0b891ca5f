import {configure} from '@testing-library/react-native';
import fc from 'fast-check';
import {setUpTests} from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({asyncUtilTimeout: 20_000});
fc.configureGlobal({seed: 20270110});
