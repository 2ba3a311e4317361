import {Platform} from 'react-native';

/** react-native-web warns when an animation asks for the native driver. */
export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';
