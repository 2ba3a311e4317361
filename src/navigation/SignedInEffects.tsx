import {useSessionSync} from '../utils/hooks/Account/useSessionSync';
import {useBookings} from '../utils/hooks/Booking/useBookings';
import {useLiveConnection} from '../utils/hooks/Live/useLiveConnection';
import {useNotificationDelivery} from '../utils/hooks/Notification/useNotificationDelivery';
import {useNotificationPresses} from '../utils/hooks/Notification/useNotificationPresses';
import {usePushRegistration} from '../utils/hooks/Notification/usePushRegistration';
import {useReminderSchedule} from '../utils/hooks/Notification/useReminderSchedule';

/** The background work that runs on every screen while a user is signed in. */
export function SignedInEffects(): null {
  useSessionSync();
  useLiveConnection();
  usePushRegistration();
  useNotificationDelivery();
  useNotificationPresses();
  useReminderSchedule();
  // Fills the offline cache even if the user never opens the list.
  useBookings('past');
  return null;
}
