import { configure } from '@testing-library/react-native';

// The mocks that these libraries publish for Jest.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

configure({ asyncUtilTimeout: 20_000 });
