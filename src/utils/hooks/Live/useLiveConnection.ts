import {useEffect} from 'react';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryKeys} from '../../../services/cache/queryKeys';
import {openLiveConnection} from '../../../services/liveConnection';
import {useAdapters} from '../useAdapters';
import {useIsOnline} from '../useIsOnline';

/** Keeps the socket open while online. Its events only trigger refetches. */
export function useLiveConnection(): void {
  const {apiUrl} = useAdapters();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) {
      return;
    }
    return openLiveConnection(apiUrl, {
      onSlotsChange: turfId =>
        invalidateQueries(queryKeys.availability(turfId)),
      onInboxChange: () => invalidateQueries(queryKeys.notifications),
    });
  }, [apiUrl, isOnline]);
}
