import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import {formatRupees} from '../../../../../domain/rules/format';
import {ConfirmSheet} from '../../../../components/Sheet/ConfirmSheet';
import {useMoveBooking} from '../../../../utils/hooks/Booking/useMoveBooking';
import {MoveSummary, type MoveTarget} from './MoveSummary';

interface ConfirmMoveSheetProps {
  booking: Booking;
  /** Null closes the sheet. */
  target: MoveTarget | null;
  onClose(): void;
  onAccepted(booking: Booking): void;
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
  onAccepted,
}: ConfirmMoveSheetProps): ReactElement {
  const {t} = useTranslation();
  const move = useMoveBooking(booking);
  const difference = target ? target.amount - booking.amount : 0;
  const amount = formatRupees(Math.abs(difference));
  return (
    <ConfirmSheet
      isOpen={target !== null}
      onClose={() => {
        // A reset would drop the callback of a request in flight.
        if (!move.isPending) {
          move.reset();
          onClose();
        }
      }}
      onConfirm={() => target && move.mutate(target, {onSuccess: onAccepted})}
      title={t('booking.move.confirmTitle')}
      message={t(`booking.move.price.${getPriceChange(difference)}`, {amount})}
      confirmLabel={
        difference > 0
          ? t('booking.move.payAndMove', {amount})
          : t('booking.move.confirm')
      }
      isLoading={move.isPending}
      error={move.error}>
      {target && <MoveSummary booking={booking} target={target} />}
    </ConfirmSheet>
  );
}
