import {useMutation} from '@tanstack/react-query';
import type {Share} from '../../../../domain/rules/split';
import {invalidateAfterLastMutation} from '../../../services/cache/invalidateQueries';
import {queryKeys} from '../../../services/cache/queryKeys';
import {splitService} from '../../../services/splitService';
import {showErrorToast} from '../../helpers/errors';
import {updateCachedSplit} from './useSplit';

interface ShareChange {
  index: number;
  /** The share before the change. */
  share: Share;
  paid: boolean;
}

/** Returns a function that updates the cache at once, and reverts it if the server refuses. */
export function useMarkShare(bookingId: string): (change: ShareChange) => void {
  const queryKey = queryKeys.split(bookingId);

  function cacheShare(index: number, newShare: Share): void {
    updateCachedSplit(
      bookingId,
      split =>
        split && {
          ...split,
          shares: split.shares.map((share, shareIndex) =>
            shareIndex === index ? newShare : share,
          ),
        },
    );
  }

  const {mutate} = useMutation({
    mutationKey: queryKey,
    // Quick repeated taps reach the server in order.
    scope: {id: `split:${bookingId}`},
    mutationFn: ({index, paid}: ShareChange) =>
      splitService.updateShare({params: {id: bookingId, index}, body: {paid}}),
    onMutate: ({index, share, paid}) =>
      cacheShare(index, {...share, paid, paidAmount: paid ? share.amount : 0}),
    onError: (error, {index, share}) => {
      cacheShare(index, share);
      showErrorToast(error);
    },
    onSettled: () => invalidateAfterLastMutation(queryKey),
  });
  return mutate;
}
