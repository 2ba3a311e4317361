import type {ReactElement} from 'react';
import type {OwnerBooking} from '../../../domain/api/ownerCalendar';
import {formatDayTimeRange, formatRupees} from '../../../domain/rules/format';
import {parseInterval} from '../../../domain/rules/time';
import {getPlayerName} from '../../utils/helpers/ownerLabels';
import {ListRow} from '../List/ListRow';
import {AppText} from '../Text/AppText';
import {BookingStatusBadge} from './BookingStatusBadge';

interface OwnerBookingRowProps {
  booking: OwnerBooking;
  onPress?(): void;
}

export function OwnerBookingRow({
  booking,
  onPress,
}: OwnerBookingRowProps): ReactElement {
  return (
    <ListRow
      title={getPlayerName(booking)}
      description={`${formatDayTimeRange(parseInterval(booking))}\n${booking.pitchName}`}
      trailing={
        booking.status === 'confirmed' ? (
          <AppText variant="label">{formatRupees(booking.amount)}</AppText>
        ) : (
          <BookingStatusBadge status={booking.status} />
        )
      }
      onPress={onPress}
    />
  );
}
