import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Booking} from '../../../../../domain/api/bookings';
import {Button, type ButtonProps} from '../../../../components/Button/Button';
import {useIsOnline} from '../../../../utils/hooks/useIsOnline';
import type {BookingState} from '../../bookingStates';

interface BookingCardActionsProps {
  booking: Booking;
  state: BookingState;
  onBookAgain(): void;
}

export function BookingCardActions({
  booking,
  state,
  onBookAgain,
}: BookingCardActionsProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const bookingId = booking.id;

  const actions: ButtonProps[] = [];
  if (state === 'confirmed') {
    actions.push({
      label: t('organiser.actions.split'),
      onPress: () => navigation.navigate('SplitCost', {bookingId}),
    });
  }
  if (state === 'completed' && !booking.review) {
    actions.push({
      label: t('organiser.actions.rate'),
      variant: 'filled',
      onPress: () => navigation.navigate('WriteReview', {bookingId}),
    });
  }
  if (booking.turf.status === 'published') {
    actions.push({
      label: t('organiser.actions.bookAgain'),
      onPress: onBookAgain,
    });
  }

  return (
    actions.length > 0 && (
      <View className="flex-row gap-2">
        {actions.map(action => (
          <Button
            key={action.label}
            isCompact
            variant="tonal"
            isDisabled={!isOnline}
            className="flex-1"
            {...action}
          />
        ))}
      </View>
    )
  );
}
