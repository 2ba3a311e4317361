import {getBody, getOutcome} from '../support/apiClient';
import {SATURDAY} from '../support/clock';
import {TWO_PITCHES, getCalendar, requestBlock} from '../support/ownerActions';
import {
  bookSlots,
  buildDailyHours,
  buildRange,
  requestHold,
  signInOwner,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

const EVENING = buildRange('19:00', '20:00');

describe('the calendar', () => {
  test('shows a booking with its player', async () => {
    const {server, owner, turf, player} = await setUpVenue(TWO_PITCHES);
    const booking = await bookSlots(server, player, turf, EVENING);
    const {bookings} = await getCalendar(owner, turf);

    expect(bookings).toMatchObject([
      {
        code: booking.code,
        pitchId: 'north',
        player: {name: player.name, phone: player.phone},
      },
    ]);
  });

  test('shows a hold without its player', async () => {
    const {owner, turf, player} = await setUpVenue(TWO_PITCHES);
    await getBody(requestHold(player, turf, {...EVENING, pitchId: 'south'}));
    const {holds} = await getCalendar(owner, turf);
    expect(holds).toEqual([{...EVENING, pitchId: 'south'}]);
  });

  test('shows a night booking only on the day that opened', async () => {
    const {server, owner, turf, player} = await setUpVenue();
    await bookSlots(
      server,
      player,
      turf,
      buildRange('00:30', '01:30', SATURDAY),
    );

    expect((await getCalendar(owner, turf)).bookings).toHaveLength(1);
    expect((await getCalendar(owner, turf, SATURDAY)).bookings).toEqual([]);
  });

  test('shows a booking that spans two grids on both days', async () => {
    const {server, owner, turf, player} = await setUpVenue({
      openingHours: buildDailyHours('00:00', '00:00'),
    });
    await bookSlots(server, player, turf, buildRange('23:00', '01:00'));

    expect((await getCalendar(owner, turf)).bookings).toHaveLength(1);
    expect((await getCalendar(owner, turf, SATURDAY)).bookings).toHaveLength(1);
  });

  test('keeps a 23:00 booking on closed rows after closing moves to 22:00', async () => {
    const {server, owner, turf, player} = await setUpVenue({slotMinutes: 60});
    const booking = await bookSlots(
      server,
      player,
      turf,
      buildRange('23:00', '00:00'),
    );
    await getBody(
      owner.patch(`/owner/turfs/${turf.id}`, {
        openingHours: buildDailyHours('05:00', '22:00'),
      }),
    );
    const {bookings, rows} = await getCalendar(owner, turf);

    expect(bookings).toMatchObject([{id: booking.id, status: 'confirmed'}]);
    expect(rows.slice(-3)).toEqual([
      {...buildRange('21:00', '22:00'), isOpen: true},
      {...buildRange('22:00', '23:00'), isOpen: false},
      {...buildRange('23:00', '00:00'), isOpen: false},
    ]);
  });

  test('keeps a removed pitch only on days when it has bookings', async () => {
    const {server, owner, turf, player} = await setUpVenue(TWO_PITCHES);
    await bookSlots(server, player, turf, {...EVENING, pitchId: 'south'});
    await getBody(
      owner.patch(`/owner/turfs/${turf.id}`, {
        pitches: TWO_PITCHES.pitches.slice(0, 1),
      }),
    );

    expect((await getCalendar(owner, turf)).pitches).toMatchObject([
      {id: 'north', isRemoved: false},
      {id: 'south', isRemoved: true},
    ]);
    expect((await getCalendar(owner, turf, SATURDAY)).pitches).toHaveLength(1);
  });

  test('gives a day without opening hours closed rows from 05:00 to midnight', async () => {
    const {owner, turf} = await setUpVenue({
      slotMinutes: 60,
      openingHours: {0: {open: '06:00', close: '22:00'}},
    });
    const {rows} = await getCalendar(owner, turf);

    expect(rows[0]).toMatchObject(buildRange('05:00', '06:00'));
    expect(rows).toMatchObject(Array(19).fill({isOpen: false}));
  });

  test('adds rows for a block before opening time', async () => {
    const {owner, turf} = await setUpVenue();
    const block = await getBody(
      requestBlock(owner, turf, buildRange('03:00', '04:00')),
    );
    const {rows, blocks} = await getCalendar(owner, turf);

    expect(rows[0]).toEqual({...buildRange('03:00', '03:30'), isOpen: false});
    expect(blocks).toEqual([block]);
  });
});

describe("an owner's booking", () => {
  test('is found by its code as people type it', async () => {
    const {server, owner, turf, player} = await setUpVenue();
    const {id, code} = await bookSlots(server, player, turf, EVENING);
    const typedCode = ` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4)}`;

    expect(
      await getBody(
        owner.get(`/owner/bookings?code=${encodeURIComponent(typedCode)}`),
      ),
    ).toMatchObject({items: [{id}]});
  });

  test('is hidden from another owner', async () => {
    const {server, turf, player} = await setUpVenue();
    const {id, code} = await bookSlots(server, player, turf, EVENING);
    const otherOwner = await signInOwner(server);

    expect(await getOutcome(otherOwner.get(`/owner/bookings/${id}`))).toBe(
      '404 not_found',
    );
    expect(
      (await getBody(otherOwner.get(`/owner/bookings?code=${code}`))).items,
    ).toEqual([]);
  });

  test('names no player when it was never confirmed', async () => {
    const {owner, turf, player} = await setUpVenue();
    const hold = await getBody(requestHold(player, turf, EVENING));

    expect(
      await getBody(owner.get(`/owner/bookings/${hold.id}`)),
    ).toMatchObject({status: 'held', player: null});
  });
});
