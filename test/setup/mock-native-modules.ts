import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Platform, ReactNativeVersion } from 'react-native';

// The mocks that these libraries publish for Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// The preset reports version 1000, for which React Navigation uses the deprecated InteractionManager.
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants, { reactNativeVersion: { major, minor, patch } });

// The library's own hook yields before it unmounts, which lets due timers run outside `act`.
afterEach(() => cleanupAsync());

configure({ asyncUtilTimeout: 20_000 });
