import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottom-sheet-mock'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'America/Los_Angeles', uses24hourClock: false }],
  getLocales: () => [{ regionCode: 'US' }],
}));

// FlashList renders no rows without native layout measurements.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('react-native').FlatList,
}));

// Metro compiles the theme and bundles the icon font, so neither exists under Jest.
jest.mock('uniwind', () => ({
  useCSSVariable: () => '#000000',
  useUniwind: () => ({ theme: 'light' }),
}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
