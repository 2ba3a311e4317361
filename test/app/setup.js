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
// The bottom sheet warns about a native view handle, which does not exist under Jest.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    logWarning(message, ...details);
  }
};
require('@testing-library/react-native').configure({asyncUtilTimeout: 20000});
