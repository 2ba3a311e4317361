import {useMutation} from '@tanstack/react-query';
import type {Booking} from '../../../../domain/api/bookings';
import {bookingService} from '../../../services/bookingService';
import {showErrorToast} from '../../helpers/errors';
import {useMe} from '../Account/useMe';
import {useUpdateMe} from '../Account/useUpdateMe';
import {storeBooking} from './bookingCache';

export interface ReminderSetting {
  start: number;
  /** Includes a change that is still being saved. Null means off. */
  reminderMinutes: number | null;
  /** The account's toggle in Profile, which overrides each booking's reminder. */
  areRemindersEnabled: boolean;
  setReminderMinutes(reminderMinutes: number | null): void;
  enableReminders(): void;
}

export function useReminderSetting(booking: Booking): ReminderSetting {
  const {data: user} = useMe();
  const userUpdate = useUpdateMe();
  const {mutate, isPending, variables} = useMutation({
    // Quick repeated taps reach the server in order.
    scope: {id: booking.id},
    mutationFn: (reminderMinutes: number | null) =>
      bookingService.updateBooking({
        params: {id: booking.id},
        body: {reminderMinutes},
      }),
    onSuccess: storeBooking,
    onError: showErrorToast,
  });
  return {
    start: Date.parse(booking.start),
    reminderMinutes: isPending ? variables : booking.reminderMinutes,
    areRemindersEnabled: user?.notifyPrefs.reminders ?? true,
    setReminderMinutes: mutate,
    enableReminders: () =>
      userUpdate.mutate(
        {notifyPrefs: {reminders: true}},
        {onError: showErrorToast},
      ),
  };
}
