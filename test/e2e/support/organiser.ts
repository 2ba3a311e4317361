import type {Page} from '@playwright/test';
import type {Booking} from '../../../domain/api/bookings';
import {bookSlots, buildRange} from '../../support/serverActions';
import {pressButton} from './buttons';
import {test as base, expect} from './fixtures';

interface Fixtures {
  /** Confirmed for Friday from 19:00 to 20:30, at ₹1,800. */
  booking: Booking;
  /** Opens `booking` as its player, or the screen at `suffix` under it. */
  openBooking(suffix?: string): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  booking: async ({server, player, turf}, provide) =>
    provide(
      await bookSlots(server, player, turf, buildRange('19:00', '20:30')),
    ),
  openBooking: ({openApp, player, booking}, provide) =>
    provide((suffix = '') =>
      openApp({
        user: player,
        path: `bookings/${booking.id}${suffix}`,
        permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
      }),
    ),
});

export function selectPastTab(page: Page) {
  return page.getByRole('radio', {name: 'Past'}).click();
}

/** Cancels the booking whose detail screen is open. */
export async function cancelOpenBooking(page: Page) {
  await page.getByRole('button', {name: 'Cancel booking'}).click();
  await pressButton(page, 'Cancel and refund');
  await expect(page.getByRole('heading', {name: 'Cancelled'})).toBeVisible();
}
