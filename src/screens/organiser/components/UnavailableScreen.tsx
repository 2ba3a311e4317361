import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Glyph} from '../../../components/Icon/Icon';
import {Screen} from '../../../components/Screen/Screen';
import {EmptyState} from '../../../components/State/EmptyState';
import type {StackNavigation} from '../../../models/navigation';

interface UnavailableScreenProps {
  bookingId: string;
  screenTitle: string;
  icon: Glyph;
  title: string;
  message: string;
}

/** Replaces a screen that was opened by a link although the booking's status does not allow it. */
export function UnavailableScreen({
  bookingId,
  screenTitle,
  ...explanation
}: UnavailableScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  return (
    <Screen title={screenTitle}>
      <EmptyState
        {...explanation}
        action={{
          label: t('booking.move.viewBooking'),
          onPress: () => navigation.popTo('BookingDetail', {bookingId}),
        }}
      />
    </Screen>
  );
}
