import type {Page} from '@playwright/test';
import {bookSlots, buildRange, createTurf} from '../../support/serverActions';
import {getSlot} from './booking';
import {pressButton} from './buttons';
import {test as base} from './fixtures';

const FRIDAY_BAND = {sport: 'football', weekdays: [5]};

interface Fixtures {
  /** Friday 19:00 to 20:00 at ₹1,200. Mornings cost ₹800 and nights ₹1,500. */
  booking: {id: string};
  openMoveScreen(): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  booking: async ({server, owner, player}, provide) => {
    const turf = await createTurf(owner, {
      priceBands: [
        {...FRIDAY_BAND, from: '05:00', to: '12:00', pricePerHour: 80_000},
        {...FRIDAY_BAND, from: '21:00', to: '23:00', pricePerHour: 150_000},
      ],
    });
    await provide(
      await bookSlots(server, player, turf, buildRange('19:00', '20:00')),
    );
  },
  openMoveScreen: ({openApp, player, booking}, provide) =>
    provide(() => openApp({user: player, path: `bookings/${booking.id}/move`})),
});

export async function openMoveSheet(page: Page, time: string, day?: string) {
  await getSlot(page, time, day).click();
  await pressButton(page, 'Move');
  return page.getByRole('dialog', {name: 'Move this booking?'});
}
