import 'react-native-gesture-handler/jestSetup';

import { DEFAULT_TIMESTAMP } from '@/test/builders/records';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(DEFAULT_TIMESTAMP) });
});
