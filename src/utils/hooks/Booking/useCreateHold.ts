import {
  hashKey,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useRef} from 'react';
import {v7 as createTimeOrderedUuid} from 'uuid';
import type {Booking} from '../../../../domain/api/bookings';
import type {RunRequest} from '../../../../domain/rules/availability';
import {toIsoRange} from '../../../../domain/rules/time';
import {bookingService} from '../../../services/bookingService';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryKeys} from '../../../services/cache/queryKeys';
import {storeBooking} from './bookingCache';

/** Repeating a failed request reuses its client id, so a lost response cannot cause a second hold. */
export function useCreateHold(
  turfId: string,
): UseMutationResult<Booking, Error, RunRequest> {
  const pendingRequestRef = useRef<{key: string; id: string}>(null);

  async function sendHold(request: RunRequest): Promise<Booking> {
    const {sport, start, end, pitchId} = request;
    // The key omits `pitchId`: a lost hold takes its pitch, and the grid then offers another.
    const key = hashKey([sport, start, end]);
    if (pendingRequestRef.current?.key !== key) {
      pendingRequestRef.current = {key, id: createTimeOrderedUuid()};
    }
    const {id} = pendingRequestRef.current;
    const booking = await bookingService.createHold({
      body: {id, turfId, sport, pitchId, ...toIsoRange(request)},
    });
    pendingRequestRef.current = null;
    // A reused id returns the earlier hold even if that has ended since.
    const hasEnded =
      booking.status === 'expired' || booking.status === 'cancelled';
    return hasEnded ? sendHold(request) : booking;
  }

  return useMutation({
    mutationFn: sendHold,
    onSuccess: storeBooking,
    onError: () =>
      invalidateQueries(
        queryKeys.availability(turfId),
        queryKeys.turf(turfId),
        queryKeys.bookingLists,
      ),
  });
}
