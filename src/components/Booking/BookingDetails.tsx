import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Booking} from '../../../domain/api/bookings';
import {
  formatDay,
  formatRupees,
  formatTimeRange,
} from '../../../domain/rules/format';
import {parseInterval} from '../../../domain/rules/time';
import {Badge} from '../Badge/Badge';
import {getSportGlyph} from '../Icon/sportGlyphs';
import {Divider} from '../List/Divider';
import {AppText} from '../Text/AppText';
import {DetailRow} from './DetailRow';

interface BookingDetailsProps {
  booking: Pick<
    Booking,
    'start' | 'end' | 'sport' | 'sportLabel' | 'pitchName' | 'amount'
  >;
  /** Shown between the time and the total. */
  children?: ReactNode;
}

export function BookingDetails({
  booking,
  children,
}: BookingDetailsProps): ReactElement {
  const {t} = useTranslation();
  const run = parseInterval(booking);
  return (
    <View className="gap-3">
      <View accessible>
        <AppText variant="label" tone="soft">
          {formatDay(run.start)}
        </AppText>
        <AppText variant="heading">{formatTimeRange(run)}</AppText>
        <View className="flex-row flex-wrap gap-1.5 pt-1.5">
          <Badge
            icon={getSportGlyph(booking.sport)}
            label={booking.sportLabel}
          />
          <Badge label={booking.pitchName} />
        </View>
      </View>
      {children}
      <Divider />
      <DetailRow
        isTotal
        label={t('booking.details.amount')}
        value={formatRupees(booking.amount)}
      />
    </View>
  );
}
