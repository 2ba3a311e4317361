import {t} from 'i18next';
import {useEffect} from 'react';
import type {Booking} from '../../../../domain/api/bookings';
import {getReminderTime} from '../../../../domain/rules/booking';
import {formatDayTimeRange} from '../../../../domain/rules/format';
import {parseInterval} from '../../../../domain/rules/time';
import type {ScheduledNotification} from '../../../platform/types';
import {requestNotificationPermission} from '../../../services/notificationPermission';
import {getServerNow, toDeviceTime} from '../../../store/serverClock';
import {getBookingPath} from '../../helpers/notificationPath';
import {useMe} from '../Account/useMe';
import {useBookings} from '../Booking/useBookings';
import {useAdapters} from '../useAdapters';

function createReminder(booking: Booking): ScheduledNotification | null {
  const interval = parseInterval(booking);
  const reminderTime = getReminderTime(
    {...booking, ...interval},
    getServerNow(),
  );
  if (booking.status !== 'confirmed' || reminderTime === null) {
    return null;
  }
  return {
    id: `reminder-${booking.id}`,
    title: t('account.reminder.title', {
      sport: booking.sportLabel,
      turf: booking.turf.name,
    }),
    body: t('account.reminder.body', {
      time: formatDayTimeRange(interval),
      code: booking.code,
    }),
    path: getBookingPath(booking.id),
    triggerAt: toDeviceTime(reminderTime),
  };
}

/** Keeps the device's reminders equal to those of the upcoming bookings. */
export function useReminderSchedule(): void {
  const {notifier} = useAdapters();
  const {data: bookings} = useBookings('upcoming');
  const areRemindersOn = useMe().data?.notifyPrefs.reminders;

  useEffect(() => {
    if (!notifier || !bookings || areRemindersOn === undefined) {
      return;
    }
    const reminders = areRemindersOn
      ? bookings.flatMap(booking => createReminder(booking) ?? [])
      : [];
    // Permission is requested only when there is a reminder to schedule.
    const permissionRequest =
      reminders.length > 0
        ? requestNotificationPermission(notifier)
        : Promise.resolve();
    let isCurrent = true;
    void permissionRequest.then(async () => {
      if (isCurrent) {
        await notifier.replaceSchedule(reminders);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [areRemindersOn, bookings, notifier]);
}
