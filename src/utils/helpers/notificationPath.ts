import type {Notification} from '../../../domain/api/notifications';

export const PAYOUTS_PATH = '/owner/payouts';

export function getBookingPath(bookingId: string): string {
  return `/bookings/${bookingId}`;
}

/** The in-app path that a notification opens, or null when it refers to nothing. */
export function getNotificationPath({
  audience,
  bookingId,
  slot,
}: Notification): string | null {
  if (slot) {
    const {turfId, sport, gridDate, start, end} = slot;
    const query = new URLSearchParams({sport, date: gridDate, start, end});
    return `/turfs/${turfId}?${query}`;
  }
  if (bookingId === null) {
    return audience === 'owner' ? PAYOUTS_PATH : null;
  }
  return audience === 'owner'
    ? `/owner/bookings/${bookingId}`
    : getBookingPath(bookingId);
}
