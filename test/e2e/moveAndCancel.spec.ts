import type {Page} from '@playwright/test';
import {submitGatewayPage} from './support/booking';
import {pressButton} from './support/buttons';
import {expect} from './support/fixtures';
import {openMoveSheet, test} from './support/move';
import {cancelOpenBooking} from './support/organiser';

function confirmFreeMove(page: Page) {
  return pressButton(page, 'Move booking');
}

async function confirmPaidMove(page: Page) {
  await pressButton(page, 'Pay ₹300 and move');
  await submitGatewayPage(page, 'Pay ₹300');
}

const MOVES = [
  {
    price: 'the same',
    time: '7:30 pm',
    netAmount: 120_000,
    confirmMove: confirmFreeMove,
  },
  {
    price: 'a lower',
    time: '7:00 am',
    netAmount: 80_000,
    confirmMove: confirmFreeMove,
  },
  {
    price: 'a higher',
    time: '9:00 pm',
    netAmount: 150_000,
    confirmMove: confirmPaidMove,
  },
];

for (const {price, time, netAmount, confirmMove} of MOVES) {
  test(`cancelling after a move to ${price} price returns every payment`, async ({
    server,
    openApp,
    player,
    booking,
  }) => {
    const page = await openApp({user: player, path: `bookings/${booking.id}`});
    await page.getByRole('button', {name: 'Move booking'}).click();
    await openMoveSheet(page, time);
    await confirmMove(page);
    await expect(page).toHaveURL(`./bookings/${booking.id}`);
    await expect.poll(server.gateway.getNetAmount).toBe(netAmount);

    await cancelOpenBooking(page);

    await expect.poll(server.gateway.getNetAmount).toBe(0);
  });
}
