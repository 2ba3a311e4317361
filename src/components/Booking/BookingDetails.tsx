import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Booking} from '../../../domain/api/bookings';
import {
  formatDay,
  formatRupees,
  formatTimeRange,
} from '../../../domain/rules/format';
import {parseInterval} from '../../../domain/rules/time';
import {DetailRow} from './DetailRow';

interface BookingDetailsProps {
  booking: Pick<
    Booking,
    'start' | 'end' | 'sportLabel' | 'pitchName' | 'amount'
  >;
}

export function BookingDetails({booking}: BookingDetailsProps): ReactElement {
  const {t} = useTranslation();
  const run = parseInterval(booking);
  return (
    <View className="gap-2">
      <DetailRow
        label={t('booking.details.date')}
        value={formatDay(run.start)}
      />
      <DetailRow
        label={t('booking.details.time')}
        value={formatTimeRange(run)}
      />
      <DetailRow
        label={t('booking.details.sport')}
        value={booking.sportLabel}
      />
      <DetailRow label={t('booking.details.pitch')} value={booking.pitchName} />
      <DetailRow
        isTotal
        label={t('booking.details.amount')}
        value={formatRupees(booking.amount)}
      />
    </View>
  );
}
