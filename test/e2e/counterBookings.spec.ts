import type {Page} from '@playwright/test';
import {getBody} from '../support/apiClient';
import {
  bookAtCounter,
  getCalendar,
  getPayouts,
  requestBlock,
} from '../support/ownerActions';
import {buildRange, requestHold, type TestUser} from '../support/serverActions';
import {getButton, pressButton} from './support/buttons';
import {expect} from './support/fixtures';
import {getCalendarSlot, test} from './support/ownerCalendar';

const NEXT_FRIDAY = '2027-01-22';
const EVENING_GAME = {...buildRange('19:00', '20:00'), pitchId: 'north'};

async function startEveningBooking(page: Page) {
  await getCalendarSlot(page, '7:00 – 7:30 pm').click();
  await getCalendarSlot(page, '7:30 – 8:00 pm').click();
  await pressButton(page, 'Add booking');
  await page.getByLabel('Customer name').fill('Imran');
}

async function countCounterBookings(owner: TestUser) {
  return (await getBody(owner.get('/owner/dashboard'))).upcoming.counter.count;
}

test('a counter booking needs only slots and a name', async ({
  openCalendar,
}) => {
  const page = await openCalendar();
  await startEveningBooking(page);
  await pressButton(page, 'Save booking');

  await expect(
    getButton(page, 'Imran, ₹1,200 due, 7:00 – 8:00 pm, North'),
  ).toBeVisible();
});

test('a counter booking stores a phone number, a changed price and an advance', async ({
  openCalendar,
  owner,
  turf,
}) => {
  const page = await openCalendar();
  await startEveningBooking(page);
  await page.getByLabel('Phone').fill('098765 43210');
  await page.getByRole('radio', {name: 'UPI'}).click();
  await page.getByLabel('Price').fill('1100');
  await expect(page.getByLabel('Amount paid')).toHaveValue('1,100');
  await page.getByLabel('Amount paid').fill('300');
  await page.getByLabel('Price').fill('1,000');
  await pressButton(page, 'Save booking');

  await expect(getButton(page, /Imran, ₹700 due/)).toBeVisible();
  expect((await getCalendar(owner, turf)).blocks[0].counter).toMatchObject({
    customerPhone: '+919876543210',
    amount: 100_000,
    paidAmount: 30_000,
    paidMethod: 'upi',
  });
});

test('a retry after a lost response stores one counter booking', async ({
  openCalendar,
  owner,
}) => {
  const page = await openCalendar();
  await page.route(
    '**/counter-bookings',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await startEveningBooking(page);
  await pressButton(page, 'Save booking');
  await expect(page.getByText('No connection')).toBeVisible();
  await pressButton(page, 'Save booking');

  await expect(page.getByText('Booked for Imran')).toBeVisible();
  expect(await countCounterBookings(owner)).toBe(1);
});

test('the typed name is kept when a player takes the slot first', async ({
  openCalendar,
  player,
  turf,
}) => {
  const page = await openCalendar();
  await startEveningBooking(page);
  await requestHold(player, turf, EVENING_GAME);
  await pressButton(page, 'Save booking');
  await expect(page.getByRole('dialog')).toContainText('Slot just taken');

  await pressButton(page, 'Close');
  await getCalendarSlot(page, '7:00 – 7:30 pm', 'South').click();
  await pressButton(page, 'Add booking');
  await expect(page.getByLabel('Customer name')).toHaveValue('Imran');
});

test('a weekly repeat shows a conflict before saving and skips that week', async ({
  openCalendar,
  owner,
  turf,
}) => {
  await requestBlock(owner, turf, buildRange('19:30', '21:00', NEXT_FRIDAY));
  const page = await openCalendar();
  await startEveningBooking(page);
  await page.getByRole('switch', {name: 'Repeat weekly'}).click();
  await page.getByRole('radio', {name: '26 weeks'}).click();

  await expect(
    page.getByRole('status').filter({hasText: '1 week is taken'}),
  ).toContainText('22 Jan');
  await pressButton(page, 'Book 25 weeks');
  await expect(page.getByText('Booked 25 weeks for Imran')).toBeVisible();
  expect(await countCounterBookings(owner)).toBe(25);
});

for (const {label, expectedCount} of [
  {label: 'Only this week', expectedCount: 3},
  {label: 'This and all later weeks', expectedCount: 1},
]) {
  test(`"${label}" on the second of four weeks leaves ${expectedCount}`, async ({
    openCalendar,
    owner,
    turf,
  }) => {
    await bookAtCounter(owner, turf, {...EVENING_GAME, weekCount: 4});
    const page = await openCalendar(NEXT_FRIDAY);
    await pressButton(page, /Imran/);
    await pressButton(page, 'Remove');
    await pressButton(page, label);

    await expect(getCalendarSlot(page, '7:00 – 7:30 pm')).toBeVisible();
    expect(await countCounterBookings(owner)).toBe(expectedCount);
  });
}

test('a recorded payment is added to the advance', async ({
  openCalendar,
  owner,
  turf,
}) => {
  await bookAtCounter(owner, turf, {
    ...EVENING_GAME,
    paidAmount: 50_000,
    paidMethod: 'upi',
  });
  const page = await openCalendar();
  await pressButton(page, /Imran, ₹700 due/);
  await pressButton(page, 'Record payment');
  await pressButton(page, 'Save payment');

  await expect(getButton(page, /Imran, Paid/)).toBeVisible();
  expect((await getPayouts(owner)).counter).toEqual({
    cash: 70_000,
    upi: 50_000,
    unpaid: 0,
  });
});

test('an edit is saved once its invalid phone number is corrected', async ({
  openCalendar,
  owner,
  turf,
}) => {
  await bookAtCounter(owner, turf, EVENING_GAME);
  const page = await openCalendar();
  await pressButton(page, /Imran/);
  await pressButton(page, 'Edit');
  await page.getByLabel('Customer name').fill('Imran Sheikh');
  await page.getByLabel('Phone').fill('98765');
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Enter a valid phone number')).toBeVisible();

  await page.getByLabel('Phone').fill('98765 43210');
  await pressButton(page, 'Save changes');
  await expect(getButton(page, /^Imran Sheikh, /)).toBeVisible();
});
