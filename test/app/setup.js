require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
const {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} = require('react-native-reanimated');
configureReanimatedLogger({level: ReanimatedLogLevel.error});
// Metro compiles the stylesheet for phones. Jest cannot parse it.
jest.mock('../../global.css', () => ({}));
require('@testing-library/react-native').configure({asyncUtilTimeout: 20000});
