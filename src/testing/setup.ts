import 'react-native-gesture-handler/jestSetup';
import '../i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure, screen } from '@testing-library/react-native/pure';

import { findStringsOutsideText } from './findStringsOutsideText';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));

// A British phone, so that expected texts have 24-hour times and the day before the month.
jest.mock('expo-localization', () => {
  const localization = jest.requireActual<typeof import('expo-localization')>('expo-localization');
  return {
    ...localization,
    useLocales: jest.fn(() => [{ ...localization.getLocales()[0], languageTag: 'en-GB', regionCode: 'GB' }]),
    useCalendars: jest.fn(() => [{ ...localization.getCalendars()[0], uses24hourClock: true }]),
  };
});

// The real component loads its font asynchronously and sets state after the test has ended.
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'MaterialCommunityIcons');

// FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 60 }),
  };
});

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => AsyncStorage.clear());

// The library's own cleanup first lets timers run, and a batched store update then renders outside `act`.
// Its `pure` entry point registers no hook, so this one runs first.
afterEach(async () => {
  const stringsOutsideText = screen.isDetached ? [] : findStringsOutsideText(screen.toJSON());
  await cleanupAsync();
  if (stringsOutsideText.length > 0) throw new Error(`Rendered outside <Text>: ${JSON.stringify(stringsOutsideText)}`);
});
