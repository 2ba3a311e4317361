import {readFileSync, readdirSync} from 'node:fs';
import Sqlite from 'better-sqlite3';
import {DAY_MS} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {
  bookAtCounter,
  getCalendar,
  getPayouts,
  requestBlock,
} from '../support/ownerActions';
import {uploadPhoto} from '../support/photoActions';
import {
  createTemporaryDirectory,
  type TestServer,
  type TestServerOptions,
} from '../support/server';
import {
  bookSlots,
  buildRange,
  createTurf,
  signInOwner,
  signInUser,
  type TestUser,
} from '../support/serverActions';
import {setUpServer} from '../support/serverFixture';

const PLAYER_DATA = {
  name: 'Zubin Pereira',
  phone: '9811122233',
  homeCity: 'Thrissur',
  pushToken: 'player-push-token',
  upiId: 'zubin@okbank',
  friendName: 'Farhan Qureshi',
  counterName: 'Zubin bhai',
  reportReason: 'It mentions me',
};
const OWNER_DATA = {
  name: 'Meherwan Irani',
  phone: '9844455566',
  pushToken: 'owner-push-token',
  upiId: 'meherwan@okbank',
  contactPhone: '9877788899',
  customerName: 'Lakshmi Venkatesh',
  customerPhone: '9833344455',
};
const PAST_GAME = buildRange('19:00', '20:00');
const FUTURE_DATE = '2027-02-05';
const FUTURE_GAME = buildRange('19:00', '20:00', FUTURE_DATE);
const COUNTER_GAME = buildRange('10:00', '11:00', FUTURE_DATE);
const CANCELLED_GAME = buildRange('06:00', '07:00', FUTURE_DATE);

/** A player and an owner who have used every feature that stores personal data. */
async function setUpHistory(options?: TestServerOptions) {
  const server = await setUpServer(options);
  const owner = await signInOwner(server, {
    name: OWNER_DATA.name,
    phone: `+91${OWNER_DATA.phone}`,
  });
  const player = await signInUser(server, {
    name: PLAYER_DATA.name,
    phone: `+91${PLAYER_DATA.phone}`,
  });
  await getBody(
    owner.patch('/me', {
      pushToken: OWNER_DATA.pushToken,
      payoutUpiId: OWNER_DATA.upiId,
    }),
  );
  await getBody(
    player.patch('/me', {
      pushToken: PLAYER_DATA.pushToken,
      homeCity: PLAYER_DATA.homeCity,
    }),
  );

  const turf = await createTurf(owner, {contactPhone: OWNER_DATA.contactPhone});
  await bookAtCounter(owner, turf, {
    ...COUNTER_GAME,
    customerName: PLAYER_DATA.counterName,
    customerPhone: PLAYER_DATA.phone,
  });
  await bookAtCounter(owner, turf, {
    ...buildRange('12:00', '13:00'),
    customerName: OWNER_DATA.customerName,
    customerPhone: OWNER_DATA.customerPhone,
  });

  const pastBooking = await bookSlots(server, player, turf, PAST_GAME);
  server.clock.set(PAST_GAME.end);
  const review = await getBody(
    player.post('/reviews', {
      bookingId: pastBooking.id,
      stars: 4,
      text: 'Good lights',
    }),
  );
  await getBody(
    player.post(`/reviews/${review.id}/report`, {
      reason: PLAYER_DATA.reportReason,
    }),
  );

  const futureBooking = await bookSlots(server, player, turf, FUTURE_GAME);
  await getBody(
    player.post(
      `/bookings/${futureBooking.id}/move`,
      buildRange('19:00', '21:00', FUTURE_DATE),
    ),
  );
  const split = await getBody(
    player.put(`/bookings/${futureBooking.id}/split`, {
      players: [PLAYER_DATA.name, PLAYER_DATA.friendName],
      upiId: PLAYER_DATA.upiId,
    }),
  );
  await getBody(player.put(`/favourites/${turf.id}`));
  await getBody(
    player.post('/slot-alerts', {
      ...COUNTER_GAME,
      turfId: turf.id,
      sport: 'football',
    }),
  );

  const ownerContact = `call ${OWNER_DATA.name} on ${OWNER_DATA.phone}`;
  const cancelledBooking = await bookSlots(
    server,
    player,
    turf,
    CANCELLED_GAME,
  );
  // The relay's failure keeps the SMS that quotes the reason in the outbox.
  server.smsRelay.setMode('fail');
  await getBody(
    owner.post(`/bookings/${cancelledBooking.id}/cancel`, {
      reason: `Sorry ${PLAYER_DATA.name}, ${ownerContact}`,
    }),
  );
  await getBody(
    requestBlock(owner, turf, {...CANCELLED_GAME, reason: ownerContact}),
  );
  return {server, owner, player, turf, split};
}

async function eraseUser(server: TestServer, user: TestUser) {
  await getBody(user.post('/me/deletion-request'));
  server.clock.advance(14 * DAY_MS);
  await server.runJobs();
}

function findValuesInTables({db}: TestServer, values: string[]) {
  const tables = db.all<{name: string}>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const content = JSON.stringify(
    tables.map(({name}) => db.all(`SELECT * FROM "${name}"`)),
  );
  return values.filter(value => content.includes(value));
}

function findValuesInFiles({db}: TestServer, values: string[]) {
  const {name} = db.connection;
  const content = Buffer.concat([
    readFileSync(name),
    readFileSync(`${name}-wal`),
  ]);
  return values.filter(value => content.includes(value));
}

describe.each([
  ['player', PLAYER_DATA],
  ['owner', OWNER_DATA],
] as const)("the %s's personal data", (role, personalData) => {
  test.each([
    ['every table', findValuesInTables],
    ['the database file and its log', findValuesInFiles],
  ])('is erased from %s', async (_description, findValues) => {
    const fixture = await setUpHistory({
      dataDirectory: createTemporaryDirectory(),
    });
    const {server} = fixture;
    const user = fixture[role];
    const values = [user.id, ...Object.values(personalData)];
    expect(findValues(server, values)).toEqual(values);

    await eraseUser(server, user);
    expect(findValues(server, values)).toEqual([]);
  });
});

test('the log is emptied once a reader that blocked it has finished', async () => {
  const {server, player} = await setUpHistory({
    dataDirectory: createTemporaryDirectory(),
  });
  const reader = new Sqlite(server.db.connection.name);
  reader.exec('BEGIN; SELECT count(*) FROM users');
  await eraseUser(server, player);
  reader.close();
  expect(findValuesInFiles(server, [player.phone])).toEqual([player.phone]);

  await server.runJobs();
  expect(findValuesInFiles(server, [player.phone])).toEqual([]);
});

describe('erasing a player', () => {
  test("keeps the booking and its payment in the owner's payouts", async () => {
    const {server, owner, player} = await setUpHistory();
    await eraseUser(server, player);

    expect((await getPayouts(owner)).items.at(-1)).toMatchObject({
      ...PAST_GAME,
      playerName: null,
      paidAmount: 120_000,
      status: 'due',
    });
  });

  test('keeps the review without its author', async () => {
    const {server, owner, player, turf} = await setUpHistory();
    await eraseUser(server, player);

    expect(await getBody(owner.get(`/turfs/${turf.id}/reviews`))).toMatchObject(
      {items: [{stars: 4, text: 'Good lights', authorName: null}]},
    );
  });

  test('anonymises only the counter bookings under their phone number', async () => {
    const {server, owner, player, turf} = await setUpHistory();
    await eraseUser(server, player);

    expect(
      (await getCalendar(owner, turf, FUTURE_DATE)).blocks.at(-1).counter,
    ).toMatchObject({customerName: 'Deleted customer', amount: 120_000});
    expect((await getCalendar(owner, turf)).blocks).toMatchObject([
      {counter: {customerName: OWNER_DATA.customerName}},
    ]);
  });

  test('removes their split page', async () => {
    const {server, player, split} = await setUpHistory();
    await eraseUser(server, player);

    expect((await fetch(split.url)).status).toBe(404);
  });

  test('ends their sessions', async () => {
    const {server, player} = await setUpHistory();
    await eraseUser(server, player);

    expect(
      await getOutcome(server.anonymous.post('/auth/refresh', player.tokens)),
    ).toBe('401 unauthenticated');
  });
});

test("erasing an owner deletes their turf's photo files", async () => {
  const {server, owner, turf} = await setUpHistory();
  await getBody(uploadPhoto(owner, turf));
  await eraseUser(server, owner);

  expect(readdirSync(server.context.photoDirectory)).toEqual([]);
});
