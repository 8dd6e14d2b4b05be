import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

afterEach(() => {
  // Each test's runtime has its own active-time interval.
  jest.clearAllTimers();
});
