import {DAY_MS, HOUR_MS} from '../../domain/rules/time';
import {runAdmin} from '../support/admin';
import {getBody, getOutcome} from '../support/apiClient';
import {setUpBooking} from '../support/bookingFixture';
import {getPayouts, getTurfStatus} from '../support/ownerActions';
import {buildRange, reloadBooking, requestHold} from '../support/serverActions';
import {setUpServer, setUpVenue} from '../support/serverFixture';
import {searchTurfs} from '../support/turfActions';

const MORNING = buildRange('06:00', '07:00');

test.each([
  ['sports', 'retire'],
  ['turf', 'suspend'],
  ['turf', 'restore'],
  ['reviews', 'hide'],
  ['reviews', 'dismiss'],
  ['refunds', 'retry'],
])('%s %s names an id that does not exist', async (group, command) => {
  const server = await setUpServer();

  await expect(runAdmin(server, group, command, 'missing')).rejects.toThrow(
    /missing (was not found|has no reports)/,
  );
});

describe('sports', () => {
  test('an added sport reaches the app', async () => {
    const {server, player} = await setUpVenue();
    await runAdmin(server, 'sports', 'add', 'pickleball', 'Pickleball');

    expect((await getBody(player.get('/sports'))).items).toContainEqual({
      code: 'pickleball',
      label: 'Pickleball',
      active: true,
    });
  });

  async function setUpRetiredFootball() {
    const venue = await setUpBooking({
      sports: ['football', 'futsal'],
      pricePerHourBySport: {football: 120_000, futsal: 120_000},
    });
    await runAdmin(venue.server, 'sports', 'retire', 'football');
    return venue;
  }

  test('a hold for a retired sport is rejected', async () => {
    const {turf, player} = await setUpRetiredFootball();
    expect(await getOutcome(requestHold(player, turf, MORNING))).toBe(
      '422 sport_not_offered',
    );
  });

  test('a retired sport keeps its bookings', async () => {
    const {player, booking} = await setUpRetiredFootball();
    expect((await reloadBooking(player, booking)).status).toBe('confirmed');
  });

  test('list shows a retired sport', async () => {
    const {server} = await setUpRetiredFootball();
    expect((await runAdmin(server, 'sports', 'list'))[1]).toMatch(
      /^football +retired/,
    );
  });
});

describe('turf', () => {
  test('find matches part of a name or a phone number as people type them', async () => {
    const {server, owner, turf} = await setUpVenue();

    for (const words of [
      ['GREENFIELD', 'are'],
      [owner.phone.slice(3, 8), owner.phone.slice(8)],
    ]) {
      expect((await runAdmin(server, 'turf', 'find', ...words))[1]).toContain(
        turf.id,
      );
    }
  });

  test('suspend removes the turf from search', async () => {
    const {server, turf, player} = await setUpVenue();
    await runAdmin(server, 'turf', 'suspend', turf.id);
    expect(await searchTurfs(player)).toEqual([]);
  });

  test('suspend releases holds', async () => {
    const {server, turf, player} = await setUpVenue();
    const hold = await getBody(requestHold(player, turf, MORNING));
    await runAdmin(server, 'turf', 'suspend', turf.id);
    expect((await reloadBooking(player, hold)).status).toBe('cancelled');
  });

  test('suspend refunds bookings', async () => {
    const {server, turf, player, booking} = await setUpBooking();
    await runAdmin(server, 'turf', 'suspend', turf.id);
    await server.runJobs();
    expect(await reloadBooking(player, booking)).toMatchObject({
      cancelledBy: 'operator',
      payment: {status: 'refunded'},
    });
  });

  test('suspend keeps the money for games that have ended', async () => {
    const {server, owner, turf, booking} = await setUpBooking();
    server.clock.set(booking.end);
    await runAdmin(server, 'turf', 'suspend', turf.id);

    expect((await getPayouts(owner)).due).toBe(booking.amount);
  });

  test.each(['published', 'draft'])(
    'restore returns a turf that was suspended twice to %s',
    async status => {
      const {server, owner, turf} = await setUpVenue({status});
      await runAdmin(server, 'turf', 'suspend', turf.id);
      await runAdmin(server, 'turf', 'suspend', turf.id);
      await runAdmin(server, 'turf', 'restore', turf.id);

      expect(await getTurfStatus(owner, turf)).toBe(status);
    },
  );

  test('withdrawing a deletion request does not lift a suspension', async () => {
    const {server, owner, turf} = await setUpVenue();
    await runAdmin(server, 'turf', 'suspend', turf.id);
    await getBody(owner.post('/me/deletion-request'));
    await getBody(owner.delete('/me/deletion-request'));

    expect(await getTurfStatus(owner, turf)).toBe('suspended');
  });

  test('restore does not publish while the owner has a deletion request', async () => {
    const {server, owner, turf} = await setUpVenue();
    await runAdmin(server, 'turf', 'suspend', turf.id);
    await getBody(owner.post('/me/deletion-request'));
    await runAdmin(server, 'turf', 'restore', turf.id);

    expect(await getTurfStatus(owner, turf)).toBe('draft');
  });

  test('restore rejects the turf of an erased owner', async () => {
    const {server, owner, turf} = await setUpVenue();
    await getBody(owner.post('/me/deletion-request'));
    server.clock.advance(14 * DAY_MS);
    await server.runJobs();

    await expect(runAdmin(server, 'turf', 'restore', turf.id)).rejects.toThrow(
      'its owner has been erased',
    );
  });
});

describe('reviews', () => {
  async function setUpReportedReview() {
    const venue = await setUpBooking();
    const {server, owner, player, booking} = venue;
    server.clock.set(booking.end);
    const review = await getBody(
      player.post('/reviews', {
        bookingId: booking.id,
        stars: 1,
        text: 'Buy boots',
      }),
    );
    await getBody(owner.post(`/reviews/${review.id}/report`, {reason: 'Spam'}));
    return {...venue, review};
  }

  test('reported lists the review with its reasons', async () => {
    const {server, review} = await setUpReportedReview();

    expect((await runAdmin(server, 'reviews', 'reported'))[1]).toMatch(
      new RegExp(`^${review.id} .* Spam +Buy boots$`),
    );
  });

  test.each([
    ['hide', 0],
    ['dismiss', 1],
  ])(
    '%s clears the report and leaves %i ratings',
    async (command, ratingCount) => {
      const {server, turf, player, review} = await setUpReportedReview();
      await runAdmin(server, 'reviews', command, review.id);

      expect(await runAdmin(server, 'reviews', 'reported')).toEqual([
        'No reviews are reported.',
      ]);
      expect(await getBody(player.get(`/turfs/${turf.id}`))).toMatchObject({
        ratingCount,
      });
    },
  );
});

describe('refunds', () => {
  async function setUpFailedRefund() {
    const venue = await setUpBooking();
    const {server, gateway, player, bookingPath} = venue;
    gateway.setRefundOutcome('failed');
    const {refunds} = await getBody(player.post(`${bookingPath}/cancel`));
    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
      await server.runJobs();
      server.clock.advance(HOUR_MS);
    }
    return {...venue, refundId: refunds[0].id};
  }

  test('failed lists a refund that the server has stopped retrying', async () => {
    const {server, booking, refundId} = await setUpFailedRefund();

    expect((await runAdmin(server, 'refunds', 'failed'))[1]).toMatch(
      new RegExp(`^${refundId} +₹1,200 .* ${booking.code} `),
    );
  });

  test('retry sends the refund', async () => {
    const {server, gateway, refundId} = await setUpFailedRefund();
    gateway.setRefundOutcome('processed');
    await runAdmin(server, 'refunds', 'retry', refundId);
    await server.runJobs();

    expect(gateway.getNetAmount()).toBe(0);
  });

  test('retry rejects a refund that has been processed', async () => {
    const {server, gateway, refundId} = await setUpFailedRefund();
    gateway.setRefundOutcome('processed');
    await runAdmin(server, 'refunds', 'retry', refundId);
    await server.runJobs();
    await expect(
      runAdmin(server, 'refunds', 'retry', refundId),
    ).rejects.toThrow('was not found');
  });
});
