import {useEffect} from 'react';
import {syncSession} from '../../../services/session/sessionLifecycle';
import {useMe} from './useMe';

/** Synchronises the session's `status` and `role` with the account. */
export function useSessionSync(): void {
  const {data: user, isStale} = useMe();
  useEffect(() => {
    // The restored cache can be older than the stored role.
    if (user && !isStale) {
      syncSession(user);
    }
  }, [isStale, user]);
}
