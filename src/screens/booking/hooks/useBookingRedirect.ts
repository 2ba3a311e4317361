import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {StackNavigation} from '../../../models/navigation';

/** Replaces the current screen with `screenName` once it is focused, so that Back skips it. */
export function useBookingRedirect(
  screenName: 'Confirmation' | 'BookingDetail' | null,
  bookingId: string,
): void {
  const navigation = useNavigation<StackNavigation>();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (screenName && isFocused) {
      navigation.replace(screenName, {bookingId});
    }
  }, [screenName, isFocused, navigation, bookingId]);
}
