import {DAY_MS} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {DEFAULT_NOW} from '../support/clock';
import {getTurfStatus} from '../support/ownerActions';
import {
  bookSlots,
  buildRange,
  createTurf,
  reloadBooking,
  requestHold,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {editTurf, searchTurfs} from '../support/turfActions';

const PATH = '/me/deletion-request';
const GRACE_PERIOD_MS = 14 * DAY_MS;
const GAME_ON_DAY_14 = buildRange('19:00', '20:00', '2027-01-22');
const GAME_ON_DAY_30 = buildRange('19:00', '20:00', '2027-02-07');

describe('a request', () => {
  test('is carried out after 14 days and not before', async () => {
    const {server, player} = await setUpVenue();
    await getBody(player.post(PATH));
    server.clock.advance(GRACE_PERIOD_MS - 1);
    await server.runJobs();
    expect(await getOutcome(player.get('/me'))).toBe('200');

    server.clock.advance(1);
    await server.runJobs();
    expect(await getOutcome(player.get('/me'))).toBe('401 unauthenticated');
  });

  test('keeps its first date when repeated', async () => {
    const {server, player} = await setUpVenue();
    await getBody(player.post(PATH));
    server.clock.advance(DAY_MS);
    const {deletionRequestedAt} = await getBody(player.post(PATH));

    expect(Date.parse(deletionRequestedAt)).toBe(DEFAULT_NOW);
  });

  test('stops new holds', async () => {
    const {turf, player} = await setUpVenue();
    await getBody(player.post(PATH));

    expect(await getOutcome(requestHold(player, turf, GAME_ON_DAY_14))).toBe(
      '403 deletion_pending',
    );
  });

  test('has no effect once withdrawn', async () => {
    const {server, turf, player} = await setUpVenue();
    await getBody(player.post(PATH));
    await getBody(player.delete(PATH));
    server.clock.advance(GRACE_PERIOD_MS);
    await server.runJobs();

    expect(await getOutcome(requestHold(player, turf, GAME_ON_DAY_30))).toBe(
      '201',
    );
  });

  test('cannot be withdrawn after 14 days', async () => {
    const {server, player} = await setUpVenue();
    await getBody(player.post(PATH));
    server.clock.advance(GRACE_PERIOD_MS);

    expect(await getOutcome(player.delete(PATH))).toBe('422 deadline_passed');
  });

  test('stays in the log without its user', async () => {
    const {server, player} = await setUpVenue();
    await getBody(player.post(PATH));
    await getBody(player.delete(PATH));
    await getBody(player.post(PATH));
    server.clock.advance(GRACE_PERIOD_MS);
    await server.runJobs();

    expect(server.db.all('SELECT * FROM deletion_requests')).toMatchObject([
      {user_id: null, withdrawn_at: DEFAULT_NOW, erased_at: null},
      {user_id: null, withdrawn_at: null, erased_at: server.clock.now()},
    ]);
  });
});

describe("a player's upcoming booking", () => {
  async function setUpDueErasure(
    game: typeof GAME_ON_DAY_14,
    turfOverrides = {},
  ) {
    const venue = await setUpVenue(turfOverrides);
    const {server, turf, player} = venue;
    const booking = await bookSlots(server, player, turf, game);
    await getBody(player.post(PATH));
    server.clock.advance(GRACE_PERIOD_MS);
    await server.runJobs();
    return {...venue, ownerBookingPath: `/owner/bookings/${booking.id}`};
  }

  test('is cancelled and refunded while its deadline is ahead', async () => {
    const {server, owner, ownerBookingPath} =
      await setUpDueErasure(GAME_ON_DAY_30);

    expect(await getBody(owner.get(ownerBookingPath))).toMatchObject({
      status: 'cancelled',
      player: null,
    });
    expect(server.gateway.getNetAmount()).toBe(0);
  });

  test('delays the erasure until it ends when its deadline has passed', async () => {
    const {server, owner, player, ownerBookingPath} =
      await setUpDueErasure(GAME_ON_DAY_14);
    expect(await getOutcome(player.get('/me'))).toBe('200');

    server.clock.set(GAME_ON_DAY_14.end);
    await server.runJobs();
    expect(await getBody(owner.get(ownerBookingPath))).toMatchObject({
      status: 'completed',
      player: null,
    });
  });

  test('never delays the erasure beyond 30 days', async () => {
    const {server, owner, ownerBookingPath} = await setUpDueErasure(
      GAME_ON_DAY_30,
      {cancelWindowHours: 720},
    );
    server.clock.set(DEFAULT_NOW + 30 * DAY_MS - 1);
    await server.runJobs();

    expect(await getBody(owner.get(ownerBookingPath))).toMatchObject({
      status: 'confirmed',
      player: null,
    });
  });
});

describe("an owner's turf", () => {
  test('leaves search once deletion is requested', async () => {
    const {owner, player} = await setUpVenue();
    await getBody(owner.post(PATH));

    expect(await searchTurfs(player)).toEqual([]);
  });

  test('rejects holds once deletion is requested', async () => {
    const {owner, turf, player} = await setUpVenue();
    await getBody(owner.post(PATH));
    expect(await getOutcome(requestHold(player, turf, GAME_ON_DAY_14))).toBe(
      '404 not_found',
    );
  });

  test('cannot be published while the request is pending', async () => {
    const {owner, turf} = await setUpVenue();
    await getBody(owner.post(PATH));

    expect(await getOutcome(editTurf(owner, turf, {status: 'published'}))).toBe(
      '403 deletion_pending',
    );
  });

  test('returns to its previous status when the request is withdrawn', async () => {
    const {owner, turf} = await setUpVenue();
    const draft = await createTurf(owner, {status: 'draft'});
    await getBody(owner.post(PATH));
    await getBody(owner.delete(PATH));

    expect(await getTurfStatus(owner, turf)).toBe('published');
    expect(await getTurfStatus(owner, draft)).toBe('draft');
  });

  test('stays a draft after the withdrawal if it has lost its prices', async () => {
    const {owner, turf} = await setUpVenue();
    await getBody(owner.post(PATH));
    await getBody(editTurf(owner, turf, {pricePerHourBySport: {}}));
    await getBody(owner.delete(PATH));

    expect(await getTurfStatus(owner, turf)).toBe('draft');
  });

  test('keeps its bookings until the erasure refunds them', async () => {
    const {server, owner, turf, player} = await setUpVenue();
    const booking = await bookSlots(server, player, turf, GAME_ON_DAY_14);
    await getBody(owner.post(PATH));
    expect((await reloadBooking(player, booking)).status).toBe('confirmed');

    server.clock.advance(GRACE_PERIOD_MS);
    await server.runJobs();
    expect(await reloadBooking(player, booking)).toMatchObject({
      status: 'cancelled',
      payment: {status: 'refunded'},
    });
  });
});
