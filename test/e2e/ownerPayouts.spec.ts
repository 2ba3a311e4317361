import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {runAdmin} from '../support/admin';
import {getBody} from '../support/apiClient';
import {bookAtCounter} from '../support/ownerActions';
import {bookSlots, buildRange} from '../support/serverActions';
import {pressButton} from './support/buttons';
import {expect, test as base} from './support/fixtures';

const test = base.extend<{openPayouts(): Promise<Page>}>({
  openPayouts: ({openApp, owner}, provide) =>
    provide(() => openApp({user: owner, role: 'owner', path: 'owner/payouts'})),
});

test('payouts separate paid, due, upcoming, refunded and counter money', async ({
  openPayouts,
  server,
  owner,
  player,
  turf,
}) => {
  const bookRange = (from: string, to: string) =>
    bookSlots(server, player, turf, buildRange(from, to));
  const paidBooking = await bookRange('06:00', '06:30');
  const dueBooking = await bookRange('07:00', '08:00');
  await bookRange('19:00', '20:30');
  const refundedBooking = await bookRange('21:00', '23:00');
  await getBody(player.post(`/bookings/${refundedBooking.id}/cancel`));
  await bookAtCounter(owner, turf, {
    ...buildRange('10:00', '11:00'),
    paidAmount: 50_000,
    paidMethod: 'cash',
  });
  server.clock.set(paidBooking.end);
  await runAdmin(
    server,
    'payouts',
    'record',
    owner.id,
    '--amount=600',
    '--reference=UTR1',
  );
  server.clock.set(dueBooking.end);
  const page = await openPayouts();

  for (const name of [
    'Due to you: ₹1,200',
    'Upcoming: ₹1,800',
    'Paid to you: ₹600',
    'Cash: ₹500',
    'Not paid yet: ₹700',
  ]) {
    await expect(page.getByRole('group', {name})).toBeVisible();
  }
  await expect(
    page.getByText('Player paid ₹2,400 · refunded ₹2,400'),
  ).toBeVisible();
  await expect(page.getByText('reference UTR1')).toBeVisible();
});

test('the CSV download contains the selected dates and starts with a byte order mark', async ({
  openPayouts,
  server,
  player,
  turf,
}) => {
  const januaryBooking = await bookSlots(
    server,
    player,
    turf,
    buildRange('19:00', '20:00', '2027-01-31'),
  );
  const februaryBooking = await bookSlots(
    server,
    player,
    turf,
    buildRange('19:00', '20:00', '2027-02-01'),
  );
  const page = await openPayouts();
  await page.getByRole('radio', {name: 'This month'}).click();
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Export CSV');

  const download = await downloadEvent;
  const csv = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe(
    'pitchlight-payouts-2027-01-01-to-2027-01-31.csv',
  );
  expect(csv).toMatch(/^\ufeff"Day",/);
  expect(csv).toContain(januaryBooking.code);
  expect(csv).not.toContain(februaryBooking.code);
});

test('a UPI ID is checked and then saved', async ({openPayouts, owner}) => {
  const page = await openPayouts();
  await pressButton(page, 'Add UPI ID');
  const input = page.getByRole('textbox', {name: 'UPI ID'});
  await input.fill('9876543210');
  await pressButton(page, 'Save UPI ID');
  await expect(page.getByText('such as name@bank')).toBeVisible();
  await input.fill(' Arena@OkBank ');
  await pressButton(page, 'Save UPI ID');

  await expect(page.getByText('arena@okbank')).toBeVisible();
  expect((await getBody(owner.get('/me'))).payoutUpiId).toBe('arena@okbank');
});
