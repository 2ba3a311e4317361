import type {ReactElement} from 'react';
import type {Booking} from '../../../domain/api/bookings';
import {formatDayTimeRange} from '../../../domain/rules/format';
import {parseInterval} from '../../../domain/rules/time';
import {TurfSummary} from './TurfSummary';

export function GameSummary({booking}: {booking: Booking}): ReactElement {
  return (
    <TurfSummary
      turf={booking.turf}
      caption={formatDayTimeRange(parseInterval(booking))}
    />
  );
}
