import {getBody} from '../support/apiClient';
import {setUpBooking} from '../support/bookingFixture';
import {FRIDAY, toIstInstant} from '../support/clock';
import {bookSlots, buildRange, listInbox} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

async function countRemindersAt({server, player}, clock: string) {
  server.clock.set(toIstInstant(FRIDAY, clock));
  await server.runJobs();
  return (await listInbox(player)).filter(({type}) => type === 'reminder')
    .length;
}

test('one reminder is sent two hours before the start', async () => {
  const fixture = await setUpBooking();
  expect(await countRemindersAt(fixture, '17:59')).toBe(0);
  expect(await countRemindersAt(fixture, '18:00')).toBe(1);
  expect(await countRemindersAt(fixture, '18:30')).toBe(1);
});

test('the reminder follows a changed lead time', async () => {
  const fixture = await setUpBooking();
  await getBody(
    fixture.player.patch(fixture.bookingPath, {reminderMinutes: 30}),
  );
  expect(await countRemindersAt(fixture, '18:00')).toBe(0);
  expect(await countRemindersAt(fixture, '19:30')).toBe(1);
});

test('no reminder is sent when reminders are off', async () => {
  const fixture = await setUpBooking();
  await getBody(fixture.player.patch('/me', {notifyPrefs: {reminders: false}}));
  expect(await countRemindersAt(fixture, '18:00')).toBe(0);
});

test('no reminder is sent after the owner cancels', async () => {
  const fixture = await setUpBooking();
  fixture.server.clock.set(toIstInstant(FRIDAY, '15:00'));
  await getBody(fixture.owner.post(`${fixture.bookingPath}/cancel`));
  expect(await countRemindersAt(fixture, '18:00')).toBe(0);
});

test('a booking made after its reminder time gets no reminder', async () => {
  const venue = await setUpVenue();
  venue.server.clock.set(toIstInstant(FRIDAY, '19:15'));
  const booking = await bookSlots(
    venue.server,
    venue.player,
    venue.turf,
    buildRange('20:00', '21:00'),
  );
  expect(booking.status).toBe('confirmed');
  expect(await countRemindersAt(venue, '19:16')).toBe(0);
});
