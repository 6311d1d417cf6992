import 'react-native-gesture-handler/jestSetup';

import { setUpTests } from 'react-native-reanimated';

/** A Wednesday morning. Every test starts here, under fake timers. */
const START_TIME = new Date('2027-01-13T09:00:00Z');

setUpTests();

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});
