import {DAY_MS, MINUTE_MS, toIsoRange} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {FRIDAY, SATURDAY} from '../support/clock';
import {bookAtCounter, getPayouts} from '../support/ownerActions';
import {
  bookSlots,
  buildRange,
  createTurf,
  requestHold,
  signInOwner,
  signInUser,
  startCheckout,
  type TestUser,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';

const MORNING = buildRange('06:00', '07:00');
const EVENING = buildRange('19:00', '20:30');

describe('payouts', () => {
  test('a booking becomes due when it ends, before any job runs', async () => {
    const {server, owner, turf, player} = await setUpVenue();
    await bookSlots(server, player, turf, MORNING);
    await bookSlots(server, player, turf, EVENING);
    server.clock.set(MORNING.end);
    const payouts = await getPayouts(owner);

    expect(payouts).toMatchObject({
      due: 120_000,
      upcoming: 180_000,
      paid: 0,
      items: [
        {status: 'upcoming', amount: 180_000},
        {status: 'due', amount: 120_000},
      ],
    });
    await server.runJobs();
    expect(await getPayouts(owner)).toEqual(payouts);
  });

  test("lines add up to the gateway's ledger after moves, a cancellation and a double payment", async () => {
    const {server, owner, turf, player} = await setUpVenue();
    const moved = await bookSlots(server, player, turf, EVENING);
    const movePath = `/bookings/${moved.id}/move`;
    const higherPriceMove = await getBody(
      player.post(movePath, buildRange('19:00', '21:00')),
    );
    await server.gateway.payOrder(higherPriceMove.orderId);
    await getBody(player.post(movePath, buildRange('19:00', '19:30')));
    const cancelled = await bookSlots(
      server,
      player,
      turf,
      buildRange('10:00', '11:00'),
    );
    await getBody(player.post(`/bookings/${cancelled.id}/cancel`));
    const {orderId} = await startCheckout(player, turf, MORNING);
    await server.gateway.payOrder(orderId);
    await server.gateway.payOrder(orderId);
    await server.runJobs();

    expect(await getPayouts(owner)).toMatchObject({
      upcoming: server.gateway.getNetAmount(),
      items: [
        {paidAmount: 240_000, refundedAmount: 180_000, amount: 60_000},
        {
          paidAmount: 120_000,
          refundedAmount: 120_000,
          amount: 0,
          status: 'refunded',
        },
        {paidAmount: 120_000, refundedAmount: 0, amount: 120_000},
      ],
    });
  });

  test("holds and other owners' bookings have no line", async () => {
    const {server, owner, turf, player} = await setUpVenue();
    await getBody(requestHold(player, turf, EVENING));
    await bookSlots(
      server,
      player,
      await createTurf(await signInOwner(server)),
      EVENING,
    );

    expect(await getPayouts(owner)).toMatchObject({upcoming: 0, items: []});
  });

  test('a night slot is in the date range of the day that opened', async () => {
    const {server, owner, turf, player} = await setUpVenue();
    await bookSlots(
      server,
      player,
      turf,
      buildRange('00:30', '01:30', SATURDAY),
    );

    expect(
      await getPayouts(owner, `from=${FRIDAY}&to=${FRIDAY}`),
    ).toMatchObject({upcoming: 120_000, items: [{gridDate: FRIDAY}]});
    expect(await getPayouts(owner, `from=${SATURDAY}`)).toMatchObject({
      upcoming: 0,
      items: [],
    });
  });

  test('a date range that ends before it starts is rejected', async () => {
    const {owner} = await setUpVenue();

    expect(
      await getOutcome(
        owner.get(`/owner/payouts?from=${SATURDAY}&to=${FRIDAY}`),
      ),
    ).toBe('422 invalid_fields');
  });

  test('counter money is totalled separately', async () => {
    const {owner, turf} = await setUpVenue();
    await bookAtCounter(owner, turf, {
      ...MORNING,
      paidAmount: 120_000,
      paidMethod: 'cash',
    });
    await bookAtCounter(owner, turf, {
      ...EVENING,
      paidAmount: 50_050,
      paidMethod: 'upi',
    });

    expect(await getPayouts(owner)).toMatchObject({
      upcoming: 0,
      items: [],
      counter: {cash: 120_000, upi: 50_050, unpaid: 129_950},
    });
  });

  test.each([
    [
      'the balance is paid in cash',
      {paidAmount: 120_000, paidMethod: 'cash'},
      {cash: 100_000, upi: 20_000},
    ],
    ['its method is corrected', {paidMethod: 'cash'}, {cash: 20_000, upi: 0}],
    ['it is removed', {paidAmount: 0}, {cash: 0, upi: 0}],
  ])(
    'totals by method follow a UPI advance when %s',
    async (_description, changes, expected) => {
      const {owner, turf} = await setUpVenue();
      const block = await bookAtCounter(owner, turf, {
        ...MORNING,
        paidAmount: 20_000,
        paidMethod: 'upi',
      });
      await getBody(
        owner.patch(`/owner/counter-bookings/${block.id}`, changes),
      );

      expect((await getPayouts(owner)).counter).toMatchObject(expected);
    },
  );

  test('paging returns each booking once when several turfs share a start time', async () => {
    const {server, owner, turf, player} = await setUpVenue();
    const codes: string[] = [];
    for (const bookedTurf of [
      turf,
      await createTurf(owner),
      await createTurf(owner),
    ]) {
      codes.unshift(
        (await bookSlots(server, player, bookedTurf, MORNING)).code,
      );
    }
    const first = await getPayouts(owner, 'limit=2');
    const second = await getPayouts(
      owner,
      `limit=2&cursor=${first.nextCursor}`,
    );

    expect([...first.items, ...second.items].map(({code}) => code)).toEqual(
      codes,
    );
    expect(second).toMatchObject({upcoming: 360_000, nextCursor: null});
  });
});

describe('the CSV export', () => {
  async function listCsvRows(owner: TestUser): Promise<string[]> {
    return (await getBody(owner.get('/owner/payouts.csv')))
      .trimEnd()
      .split('\r\n')
      .slice(1);
  }

  test('is UTF-8 with a byte order mark and a header row', async () => {
    const {server, owner} = await setUpVenue();
    const response = await fetch(`${server.url}/owner/payouts.csv`, {
      headers: {Authorization: `Bearer ${await owner.getAccessToken()}`},
    });

    expect(response.headers.get('content-type')).toBe(
      'text/csv; charset=utf-8',
    );
    expect(Buffer.from(await response.arrayBuffer()).toString()).toMatch(
      /^\uFEFF"Day",.*\r\n$/,
    );
  });

  test('shows rupees and IST', async () => {
    const {server, owner, turf, player} = await setUpVenue();
    await bookSlots(server, player, turf, EVENING);
    server.db.run("UPDATE bookings SET code = 'ABCD2345'");

    expect(await listCsvRows(owner)).toEqual([
      '"2027-01-15","2027-01-15 19:00","2027-01-15 20:30","Greenfield Arena","ABCD2345","Test Player","Upcoming",1800,0,1800,,',
    ]);
  });

  test('keeps a formula in a name as text', async () => {
    const {server, owner, turf} = await setUpVenue({name: '@मैदान'});
    const player = await signInUser(server, {name: '=SUM(1,"2")'});
    await bookSlots(server, player, turf, EVENING);
    const [row] = await listCsvRows(owner);

    expect(row).toContain(`,"'@मैदान",`);
    expect(row).toContain(`,"'=SUM(1,""2"")",`);
  });

  test('keeps a code that looks like a number as text', async () => {
    const {server, owner, turf, player} = await setUpVenue();
    await bookSlots(server, player, turf, EVENING);
    server.db.run("UPDATE bookings SET code = '23456E78'");

    expect((await listCsvRows(owner))[0]).toContain(`,"'23456E78",`);
  });

  test('breaks the connection when a query fails after the header row', async () => {
    const {server, owner} = await setUpVenue();
    server.db.run('ALTER TABLE payouts RENAME TO missing_payouts');

    await expect(owner.get('/owner/payouts.csv')).rejects.toThrow();
    expect(server.logLines.join('')).toContain('no such table: payouts');
  });

  test('contains every line when there is more than one page', async () => {
    const {server, owner, turf, player} = await setUpVenue();
    const bookingCount = 51;
    for (let index = 0; index < bookingCount; index++) {
      const start =
        Date.parse(MORNING.start) +
        (index % 10) * DAY_MS +
        Math.floor(index / 10) * 30 * MINUTE_MS;
      await bookSlots(
        server,
        player,
        turf,
        toIsoRange({start, end: start + 30 * MINUTE_MS}),
      );
    }

    expect(await listCsvRows(owner)).toHaveLength(bookingCount);
  });
});
