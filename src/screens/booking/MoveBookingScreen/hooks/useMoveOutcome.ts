import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Booking} from '../../../../../domain/api/bookings';
import {
  isSamePitchRun,
  parsePitchRun,
} from '../../../../../domain/rules/selection';
import {usePaymentStore} from '../../../../store/paymentStore';

export function clearMoveOutcome(): void {
  usePaymentStore.setState({awaitedMove: null});
}

/** How the pending move last shown on this screen ended. Null while it is pending, or without one. */
export function useMoveOutcome(booking: Booking): 'applied' | 'void' | null {
  const navigation = useNavigation();
  const awaitedMove = usePaymentStore(state => state.awaitedMove);
  const {id: bookingId, pendingMove} = booking;

  useEffect(() => {
    if (pendingMove) {
      usePaymentStore.setState({
        awaitedMove: {bookingId, ...parsePitchRun(pendingMove)},
      });
    }
  }, [bookingId, pendingMove]);
  useEffect(
    () => navigation.addListener('beforeRemove', clearMoveOutcome),
    [navigation],
  );

  if (pendingMove || awaitedMove?.bookingId !== bookingId) {
    return null;
  }
  return isSamePitchRun(parsePitchRun(booking), awaitedMove)
    ? 'applied'
    : 'void';
}
