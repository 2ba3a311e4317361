import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {Booking} from '../../../../../domain/api/bookings';
import type {BookingStatus} from '../../../../../domain/rules/booking';
import {formatTime, formatTimeRange} from '../../../../../domain/rules/format';
import {
  parseInterval,
  SECOND_MS,
  toIstDate,
} from '../../../../../domain/rules/time';
import {TINTS} from '../../../../components/Badge/tints';
import {Icon} from '../../../../components/Icon/Icon';
import {getSportGlyph} from '../../../../components/Icon/sportGlyphs';
import {AppText} from '../../../../components/Text/AppText';
import {formatRelativeDate} from '../../../../utils/helpers/dateLabels';
import {getBookingStatus} from '../../../../utils/helpers/getBookingStatus';
import {useOrderPhase} from '../../../../utils/hooks/Payment/useOrderPhase';
import {useServerNow} from '../../../../utils/hooks/Time/useServerNow';

const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

function findBooking(
  bookings: Booking[],
  status: BookingStatus,
  now: number,
): Booking | undefined {
  return bookings.find(booking => getBookingStatus(booking, now) === status);
}

/** An unpaid hold, or else the next confirmed game. `bookings` is sorted soonest first. */
export function NextGameCard({
  bookings,
}: {
  bookings: Booking[];
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const hold = findBooking(bookings, 'held', now);
  const booking = hold ?? findBooking(bookings, 'confirmed', now);
  const isChecking = useOrderPhase(hold?.payment ?? null) === 'checking';
  if (!booking) {
    return null;
  }

  const interval = parseInterval(booking);
  const {background, textTone} = hold ? TINTS.warning : TINTS.lime;
  return (
    <Pressable
      role="button"
      onPress={() =>
        navigation.navigate(hold ? 'Checkout' : 'BookingDetail', {
          bookingId: booking.id,
        })
      }
      className={`flex-row items-center gap-3 rounded-card px-4 py-3 active:opacity-80 ${background}`}>
      <Icon glyph={getSportGlyph(booking.sport)} size={32} color={textTone} />
      <View className="flex-1">
        <AppText variant="small" tone={textTone} numberOfLines={1}>
          {hold
            ? t(
                `discovery.home.${isChecking ? 'checkingHold' : 'unpaidHold'}`,
                {
                  time: formatTime(Date.parse(hold.holdExpiresAt)),
                  name: booking.turf.name,
                },
              )
            : t('discovery.home.nextGame', {name: booking.turf.name})}
        </AppText>
        <AppText variant="label" tone={textTone}>
          {`${formatRelativeDate(toIstDate(interval.start), toIstDate(now))}, ${formatTimeRange(interval)}`}
        </AppText>
      </View>
    </Pressable>
  );
}
