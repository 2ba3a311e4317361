import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import {formatRupees} from '../../../../../domain/rules/format';
import {
  isSamePitchRun,
  parsePitchRun,
} from '../../../../../domain/rules/selection';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {useMoveBooking} from '../../../../utils/hooks/Booking/useMoveBooking';
import {MoveSummary, type MoveTarget} from './MoveSummary';

interface ConfirmMoveSheetProps {
  booking: Booking;
  /** Null closes the sheet. */
  target: MoveTarget | null;
  onClose(): void;
  onMoved(): void;
  onPaymentDue(): void;
}

function getPriceChange(difference: number): 'lower' | 'same' | 'higher' {
  if (difference === 0) {
    return 'same';
  }
  return difference < 0 ? 'lower' : 'higher';
}

export function ConfirmMoveSheet({
  booking,
  target,
  onClose,
  onMoved,
  onPaymentDue,
}: ConfirmMoveSheetProps): ReactElement {
  const {t} = useTranslation();
  const moveMutation = useMoveBooking(booking);
  const difference = target ? target.amount - booking.amount : 0;
  const amount = formatRupees(Math.abs(difference));

  // The refetch after a failure reveals a move whose response was lost.
  const wasMovedDespiteError =
    moveMutation.isError &&
    isSamePitchRun(moveMutation.variables, parsePitchRun(booking));
  useEffect(() => {
    if (wasMovedDespiteError) {
      onMoved();
    }
  }, [wasMovedDespiteError, onMoved]);

  const handleMoveResponse = ({pendingMove}: Booking): void =>
    pendingMove ? onPaymentDue() : onMoved();

  return (
    <ConfirmSheet
      isOpen={target !== null}
      onClose={() => {
        // A reset would drop the callback of a request in flight.
        if (!moveMutation.isPending) {
          moveMutation.reset();
          onClose();
        }
      }}
      onConfirm={() =>
        target && moveMutation.mutate(target, {onSuccess: handleMoveResponse})
      }
      title={t('booking.move.confirmTitle')}
      message={t(`booking.move.price.${getPriceChange(difference)}`, {amount})}
      confirmLabel={
        difference > 0
          ? t('booking.move.payAndMove', {amount})
          : t('booking.move.confirm')
      }
      isLoading={moveMutation.isPending}
      error={moveMutation.error}>
      {target && <MoveSummary booking={booking} target={target} />}
    </ConfirmSheet>
  );
}
