import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import type {Booking} from '../../../domain/api/bookings';
import {isBooked} from '../../../domain/rules/booking';
import {useTheme} from '../../utils/hooks/Theme/useTheme';
import type {Tint} from '../Badge/tints';
import {Card} from '../Card/Card';
import type {Glyph} from '../Icon/Icon';
import {AppText} from '../Text/AppText';
import {BookingDetails} from './BookingDetails';
import {StatusIcon} from './StatusIcon';
import {TurfSummary} from './TurfSummary';

/** The narrowest window that fits eight wide letters at the display size. */
const LARGE_CODE_WIDTH = 360;

interface BookingTicketProps {
  booking: Booking;
  status: {label: string; icon: Glyph; tone: Tint};
}

function BookingCode({booking}: {booking: Booking}): ReactElement {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  return (
    <View className="items-center rounded-2xl bg-lime-tint py-3">
      <AppText
        selectable
        variant={width >= LARGE_CODE_WIDTH ? 'display' : 'title'}
        allowFontScaling={false}
        className="tracking-[2px]">
        {booking.code}
      </AppText>
      <AppText variant="small" tone="soft" className="text-center">
        {t(
          booking.status === 'confirmed'
            ? 'booking.ticket.codeHint'
            : 'booking.ticket.code',
        )}
      </AppText>
    </View>
  );
}

function TicketDivider(): ReactElement {
  const {colors} = useTheme();
  return (
    <View className="-mx-px flex-row items-center gap-2">
      <View className="h-6 w-3 rounded-r-full border border-l-0 border-line bg-ground" />
      <View className="flex-1">
        <Svg aria-hidden width="100%" height={2}>
          <Line
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.outline}
            strokeDasharray="5 5"
          />
        </Svg>
      </View>
      <View className="h-6 w-3 rounded-l-full border border-r-0 border-line bg-ground" />
    </View>
  );
}

/** Shows the code only for a booking that is confirmed or completed. */
export function BookingTicket({
  booking,
  status,
}: BookingTicketProps): ReactElement {
  return (
    <View className="pt-[68px]">
      <Card isPadded={false}>
        <View className="gap-3 px-4 pb-2 pt-11">
          <AppText role="heading" variant="heading" className="text-center">
            {status.label}
          </AppText>
          {isBooked(booking.status) && <BookingCode booking={booking} />}
        </View>
        <TicketDivider />
        <View className="px-4 pb-4 pt-1">
          <BookingDetails booking={booking}>
            <TurfSummary turf={booking.turf} />
          </BookingDetails>
        </View>
      </Card>
      <View className="pointer-events-none absolute -top-1 left-0 right-0 items-center">
        <StatusIcon icon={status.icon} tone={status.tone} />
      </View>
    </View>
  );
}
