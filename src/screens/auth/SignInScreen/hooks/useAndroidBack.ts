import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Makes Android's back button call `onBack` instead of leaving the app. */
export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
