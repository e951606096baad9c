import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@gorhom/bottom-sheet', () => require('./fakeBottomSheet.tsx').bottomSheetModule);

require('react-native-reanimated').setUpTests();

configure({ asyncUtilTimeout: 20_000 });

const IGNORED_MESSAGE_PATTERNS = [
  // Responses from the real backend arrive at any time, so they cannot be wrapped in act().
  /not wrapped in act|not configured to support act/,
  // Logged by @react-navigation/stack when it is imported.
  /InteractionManager has been deprecated/,
];

for (const level of ['error', 'warn']) {
  const logMessage = console[level];
  console[level] = (...values) => {
    if (!IGNORED_MESSAGE_PATTERNS.some((pattern) => pattern.test(String(values[0])))) logMessage(...values);
  };
}
