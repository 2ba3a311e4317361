import {Platform} from 'react-native';

const presetPlatform = Platform.OS;

afterEach(() => {
  Platform.OS = presetPlatform;
});

/** Sets `Platform.OS` until the end of the current test. */
export function setPlatform(platform: 'android' | 'ios' | 'web'): void {
  Platform.OS = platform;
}
