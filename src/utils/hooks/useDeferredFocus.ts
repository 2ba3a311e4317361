import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {startTransition, useCallback, useState} from 'react';

/** Like `useIsFocused`, but a change renders in the background, so it does not delay a navigation. */
export function useDeferredFocus(): boolean {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(navigation.isFocused);
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setIsFocused(true));
      return () => startTransition(() => setIsFocused(false));
    }, []),
  );
  return isFocused;
}
