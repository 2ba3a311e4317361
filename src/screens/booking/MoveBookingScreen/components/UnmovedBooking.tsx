import {useNavigation} from '@react-navigation/native';
import CalendarRemove from 'iconsax-react-nativejs/dist/esm/CalendarRemove';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../../domain/api/bookings';
import {
  formatDayTime,
  formatDayTimeRange,
} from '../../../../../domain/rules/format';
import {parseInterval} from '../../../../../domain/rules/time';
import {Button} from '../../../../components/Button/Button';
import {Screen} from '../../../../components/Screen/Screen';
import {EmptyState} from '../../../../components/State/EmptyState';
import type {StackNavigation} from '../../../../models/navigation';

interface UnmovedBookingProps {
  booking: Booking;
  reason: 'inactive' | 'void' | 'pastDeadline';
  onChooseAgain?(): void;
}

export function UnmovedBooking({
  booking,
  reason,
  onChooseAgain,
}: UnmovedBookingProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
    <Screen
      title={t('booking.move.title')}
      footer={
        <>
          <Button
            label={t('booking.move.viewBooking')}
            onPress={() =>
              navigation.popTo('BookingDetail', {bookingId: booking.id})
            }
          />
          {onChooseAgain && (
            <Button
              variant="tonal"
              label={t('booking.move.chooseAgain')}
              onPress={onChooseAgain}
            />
          )}
        </>
      }>
      <EmptyState
        icon={CalendarRemove}
        title={t(`booking.move.unmoved.${reason}.title`)}
        message={t(`booking.move.unmoved.${reason}.message`, {
          time: formatDayTimeRange(parseInterval(booking)),
          deadline: formatDayTime(Date.parse(booking.cancellableUntil)),
        })}
      />
    </Screen>
  );
}
