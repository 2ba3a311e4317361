import {useLinkTo} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAdapters} from '../useAdapters';

/** Opens the screen of a pressed device notification. */
export function useNotificationPresses(): void {
  const {notifier} = useAdapters();
  const linkTo = useLinkTo();
  useEffect(() => notifier?.onPress(linkTo), [linkTo, notifier]);
}
