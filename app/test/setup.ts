import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { trackQueryTimeouts } from './queryTimers';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-localization', () => {
  const locales = [
    { languageCode: 'en', languageTag: 'en-US', regionCode: 'US', measurementSystem: 'us' },
  ];
  return {
    getLocales: jest.fn(() => locales),
    useLocales: () => locales,
    getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
  };
});

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  // The whole app runs on real timers, so updates outside `act` are expected; tests await them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await AsyncStorage.clear();
});

const clearQueryTimeouts = trackQueryTimeouts();
afterEach(clearQueryTimeouts);
