import {LIMITS} from '../../domain/rules/limits';
import {MINUTE_MS} from '../../domain/rules/time';
import {getBody, getOutcome, type ApiClient} from '../support/apiClient';
import {FRIDAY} from '../support/clock';
import {
  bookSlots,
  buildRange,
  listInbox,
  requestHold,
  signInUser,
} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {blockSlots, editTurf} from '../support/turfActions';

const EVENING = buildRange('19:00', '20:30');

function requestAlert(user: ApiClient, turf: {id: string}, range = EVENING) {
  return user.post('/slot-alerts', {
    turfId: turf.id,
    sport: 'football',
    ...range,
  });
}

/** `player` has an alert for EVENING, which the owner has blocked. */
async function setUpAlert() {
  const venue = await setUpVenue();
  const {server, owner, player, turf} = venue;
  const block = await blockSlots(owner, turf, EVENING);
  return {
    ...venue,
    alert: await getBody(requestAlert(player, turf)),
    removeBlock: () => getBody(owner.delete(`/owner/blocks/${block.id}`)),
    async listAlertMessages() {
      await server.runJobs();
      return listInbox(player);
    },
  };
}

describe('sending an alert', () => {
  test('notifies the player with the run to open', async () => {
    const {turf, removeBlock, listAlertMessages} = await setUpAlert();
    await removeBlock();
    expect(await listAlertMessages()).toMatchObject([
      {
        slot: {
          turfId: turf.id,
          sport: 'football',
          gridDate: FRIDAY,
          ...EVENING,
        },
      },
    ]);
  });

  test('sends the player an SMS', async () => {
    const {server, player, removeBlock} = await setUpAlert();
    await removeBlock();
    await server.runJobs();
    expect(server.smsRelay.messages.at(-1)).toMatchObject({
      to: player.phone,
      text: expect.stringContaining('Greenfield Arena, Fri 15 Jan, 7:00'),
    });
  });

  test('happens once', async () => {
    const {owner, turf, removeBlock, listAlertMessages} = await setUpAlert();
    await removeBlock();
    await listAlertMessages();
    const secondBlock = await blockSlots(owner, turf, EVENING);
    await owner.delete(`/owner/blocks/${secondBlock.id}`);
    expect(await listAlertMessages()).toHaveLength(1);
  });

  test('waits until a hold on part of the run expires', async () => {
    const {server, turf, removeBlock, listAlertMessages} = await setUpAlert();
    await removeBlock();
    await requestHold(
      await signInUser(server),
      turf,
      buildRange('20:00', '21:00'),
    );
    expect(await listAlertMessages()).toEqual([]);
    server.clock.advance(10 * MINUTE_MS);
    expect(await listAlertMessages()).toHaveLength(1);
  });

  test.each([
    ['cancel', {}],
    ['move', buildRange('21:00', '22:30')],
  ])("follows another player's %s", async (action, body) => {
    const {server, turf, player} = await setUpVenue();
    const organiser = await signInUser(server);
    const booking = await bookSlots(server, organiser, turf, EVENING);
    await requestAlert(player, turf);
    await getBody(organiser.post(`/bookings/${booking.id}/${action}`, body));
    await server.runJobs();
    expect(await listInbox(player)).toHaveLength(1);
  });

  test('follows a new pitch', async () => {
    const {server, owner, turf, player} = await setUpVenue();
    await blockSlots(owner, turf, {...EVENING, pitchId: turf.pitches[0].id});
    await requestAlert(player, turf);
    await editTurf(owner, turf, {pitches: [...turf.pitches, {name: 'Second'}]});
    await server.runJobs();
    expect(await listInbox(player)).toHaveLength(1);
  });

  test('waits while the turf is unpublished', async () => {
    const {owner, turf, removeBlock, listAlertMessages} = await setUpAlert();
    await editTurf(owner, turf, {status: 'draft'});
    await removeBlock();
    expect(await listAlertMessages()).toEqual([]);
    await editTurf(owner, turf, {status: 'published'});
    expect(await listAlertMessages()).toHaveLength(1);
  });

  test('does not happen after the player deletes it', async () => {
    const {player, alert, removeBlock, listAlertMessages} = await setUpAlert();
    await player.delete(`/slot-alerts/${alert.id}`);
    await removeBlock();
    expect(await listAlertMessages()).toEqual([]);
  });
});

describe('creating an alert', () => {
  test('returns the same alert when repeated', async () => {
    const {player, turf, alert} = await setUpAlert();
    expect(await getBody(requestAlert(player, turf))).toEqual(alert);
    expect((await getBody(player.get('/slot-alerts'))).items).toEqual([alert]);
  });

  test.each([
    ['a free run', EVENING, '422 slot_free'],
    [
      'a run outside the opening hours',
      buildRange('03:00', '04:00'),
      '422 outside_hours',
    ],
  ])('is rejected for %s', async (_name, range, expectedOutcome) => {
    const {player, turf} = await setUpVenue();
    expect(await getOutcome(requestAlert(player, turf, range))).toBe(
      expectedOutcome,
    );
  });

  test("is rejected at the caller's own turf", async () => {
    const {owner, turf} = await setUpAlert();
    expect(await getOutcome(requestAlert(owner, turf))).toBe('403 own_turf');
  });

  test('is limited per player', async () => {
    const {owner, player, turf} = await setUpVenue();
    await blockSlots(owner, turf, buildRange('10:00', '23:00'));
    for (let hour = 10; hour < 10 + LIMITS.maxSlotAlerts; hour++) {
      await getBody(
        requestAlert(player, turf, buildRange(`${hour}:00`, `${hour}:30`)),
      );
    }
    expect(await getOutcome(requestAlert(player, turf))).toBe(
      '422 too_many_alerts',
    );
  });
});

test('drops an alert whose run has started', async () => {
  const {server, listAlertMessages} = await setUpAlert();
  server.clock.set(EVENING.start);
  expect(await listAlertMessages()).toEqual([]);
  expect(server.db.getNumber('SELECT count(*) FROM slot_alerts')).toBe(0);
});

test("does not delete another user's alert", async () => {
  const {owner, alert} = await setUpAlert();
  expect(await getOutcome(owner.delete(`/slot-alerts/${alert.id}`))).toBe(
    '404 not_found',
  );
});
