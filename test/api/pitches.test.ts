import {getBody, getOutcome} from '../support/apiClient';
import {bookAtCounter} from '../support/ownerActions';
import {
  bookSlots,
  buildDailyHours,
  buildRange,
  reloadBooking,
  requestHold,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {editTurf} from '../support/turfActions';

const LATE_GAME = buildRange('23:00', '00:00');
const EARLIER_CLOSING = {openingHours: buildDailyHours('05:00', '22:00')};

/** The booking is on the first of `pitchNames`. */
async function setUpBookedVenue(pitchNames = ['North', 'South']) {
  const venue = await setUpVenue({pitches: pitchNames.map(name => ({name}))});
  const booking = await bookSlots(
    venue.server,
    venue.player,
    venue.turf,
    LATE_GAME,
  );
  return {...venue, booking};
}

describe('pitch identity', () => {
  test('follows the name when no id is sent', async () => {
    const {owner, turf} = await setUpVenue({
      pitches: [{name: 'North'}, {name: 'South'}],
    });
    const edited = await getBody(
      editTurf(owner, turf, {pitches: [{name: 'South'}, {name: 'North'}]}),
    );
    expect(edited.pitches).toEqual([turf.pitches[1], turf.pitches[0]]);
  });

  test.each([
    ['a new name', [{name: 'Arena'}]],
    ['a new id and name', [{id: 'arena', name: 'Arena'}]],
    ['an empty list', []],
  ])(
    'keeps booked time taken when the only pitch is replaced by %s',
    async (_name, pitches) => {
      const {owner, turf, player} = await setUpBookedVenue(['North']);
      await getBody(editTurf(owner, turf, {pitches}));
      expect(await getOutcome(requestHold(player, turf, LATE_GAME))).toBe(
        '409 slot_taken',
      );
    },
  );

  test('restores a removed pitch with bookings when a pitch is added later', async () => {
    const {owner, turf, booking} = await setUpBookedVenue();
    await editTurf(owner, turf, {pitches: [{name: 'South'}]});
    const edited = await getBody(
      editTurf(owner, turf, {pitches: [{name: 'South'}, {name: 'Arena'}]}),
    );
    expect(edited.pitches[1].id).toBe(booking.pitchId);
  });

  test("applies a new pitch's price band to the pitch that it replaces", async () => {
    const {owner, turf, player} = await setUpBookedVenue(['North']);
    await editTurf(owner, turf, {
      pitches: [{id: 'arena', name: 'Arena'}],
      priceBands: [
        {
          pitchId: 'arena',
          sport: 'football',
          weekdays: [5],
          from: '18:00',
          to: '22:00',
          pricePerHour: 200_000,
        },
      ],
    });
    const hold = await getBody(
      requestHold(player, turf, buildRange('19:00', '20:00')),
    );
    expect(hold.amount).toBe(200_000);
  });
});

describe('orphaned bookings', () => {
  test.each([
    ['closing earlier', EARLIER_CLOSING],
    [
      'removing the sport',
      {sports: ['cricket'], pricePerHourBySport: {cricket: 90_000}},
    ],
    ['removing the pitch', {pitches: [{name: 'South'}]}],
    ['unpublishing', {status: 'draft'}],
  ])('are listed and kept after %s', async (_name, edit) => {
    const {owner, turf, player, booking} = await setUpBookedVenue();
    const {orphanedBookings} = await getBody(editTurf(owner, turf, edit));
    expect(orphanedBookings).toMatchObject([
      {id: booking.id, player: {phone: player.phone}},
    ]);
    expect((await reloadBooking(player, booking)).status).toBe('confirmed');
  });

  test('do not include a booking that only misses the new slot boundaries', async () => {
    const {owner, turf} = await setUpBookedVenue();
    const edit = {
      slotMinutes: 60,
      openingHours: buildDailyHours('05:30', '01:30'),
    };
    expect(
      (await getBody(editTurf(owner, turf, edit))).orphanedBookings,
    ).toEqual([]);
  });

  test('are not listed again by a later edit', async () => {
    const {owner, turf} = await setUpBookedVenue();
    await editTurf(owner, turf, EARLIER_CLOSING);
    expect(
      (await getBody(editTurf(owner, turf, {name: 'Renamed'})))
        .orphanedBookings,
    ).toEqual([]);
  });

  test('include counter bookings', async () => {
    const {owner, turf} = await setUpVenue();
    await bookAtCounter(owner, turf, {...LATE_GAME, customerName: 'Ravi'});
    const {orphanedCounterBookings} = await getBody(
      editTurf(owner, turf, EARLIER_CLOSING),
    );
    expect(orphanedCounterBookings).toMatchObject([
      {counter: {customerName: 'Ravi'}},
    ]);
  });
});
