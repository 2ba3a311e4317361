import {useEffect} from 'react';
import {useAdapters} from '../useAdapters';
import {useOpenNotificationPath} from './useOpenNotificationPath';

/** Opens the screen of a pressed device notification. */
export function useNotificationPresses(): void {
  const {notifier} = useAdapters();
  const openPath = useOpenNotificationPath();
  useEffect(() => notifier?.onPress(openPath), [openPath, notifier]);
}
