// The built server, which is the only one whose writer runs on its own thread.
import {io} from 'socket.io-client';
import {WEEK_MS, toIstDate} from '../../domain/rules/time';
import {buildServer} from '../../scripts/serverBundle';
import {getDataPaths} from '../../server/dataDirectory';
import {openDatabase, type Database} from '../../server/db/database';
import {createApiClient, getBody, getOutcome} from '../support/apiClient';
import {
  deployRelease,
  type Release,
  type ReleaseServer,
} from '../support/release';
import {createTemporaryDirectory} from '../support/server';
import {
  bookSlots,
  buildRange,
  createTurf,
  requestHold,
  signInOwner,
  signInUser,
} from '../support/serverActions';
import {editTurf} from '../support/turfActions';
import {waitUntil} from '../support/waitUntil';

const NEXT_WEEK = toIstDate(Date.now() + WEEK_MS);
const EVENING = buildRange('19:00', '20:00', NEXT_WEEK);

let release: Release;
let server: ReleaseServer;
let db: Database;

beforeAll(async () => {
  const releaseDirectory = createTemporaryDirectory();
  buildServer(releaseDirectory);
  release = await deployRelease(releaseDirectory);
  server = await release.startServer();
  db = openDatabase(getDataPaths(release.settings.DATA_DIR).databaseFile);
});

afterAll(() => {
  db.connection.close();
  return release.close();
});

async function createVenue() {
  const owner = await signInOwner(server);
  return {
    owner,
    turf: await createTurf(owner),
    player: await signInUser(server),
  };
}

test('a signed webhook confirms a booking', async () => {
  const {turf, player} = await createVenue();

  expect(await bookSlots(server, player, turf, EVENING)).toMatchObject({
    status: 'confirmed',
  });
});

test('the next read of the grid shows a hold', async () => {
  const {turf, player} = await createVenue();
  const gridPath = `/turfs/${turf.id}/slots?date=${NEXT_WEEK}`;
  await getBody(player.get(gridPath));

  await getBody(requestHold(player, turf, EVENING));

  expect((await getBody(player.get(gridPath))).slots).toContainEqual(
    expect.objectContaining({start: EVENING.start, status: 'held'}),
  );
});

test('a commit reaches a socket', async () => {
  const {turf, player} = await createVenue();
  const socket = io(server.url, {
    transports: ['websocket'],
    auth: {token: player.tokens.accessToken},
  });
  const eventNames: string[] = [];
  socket.onAny(eventName => eventNames.push(eventName));
  await waitUntil('the socket connects', () => socket.connected);

  await bookSlots(server, player, turf, EVENING);
  await waitUntil('an event arrives', () => eventNames.length > 0);
  socket.close();

  expect(eventNames).toContain('inboxChanged');
});

test('reads are served while a write waits for the write lock', async () => {
  const {turf, player} = await createVenue();
  db.connection.exec('BEGIN IMMEDIATE');
  const holdOutcome = getOutcome(requestHold(player, turf, EVENING));

  // The hold has reached the server by the second read.
  await getBody(player.get(`/turfs/${turf.id}`));
  await getBody(player.get(`/turfs/${turf.id}`));
  db.connection.exec('ROLLBACK');

  expect(await holdOutcome).toBe('201');
});

test('an error keeps its field messages', async () => {
  const {owner, turf} = await createVenue();

  const {body} = await editTurf(owner, turf, {sports: []});

  expect(body.error).toMatchObject({
    code: 'invalid_fields',
    fields: {sports: expect.any(String)},
  });
});

test('an error keeps its Retry-After header', async () => {
  const requestCode = () =>
    createApiClient(server.url).post('/auth/otp/request', {
      phone: '9123456780',
    });
  await getBody(requestCode());

  const {headers} = await requestCode();

  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

test('an unexpected error is a 500 whose cause is only in the log', async () => {
  const {turf, player} = await createVenue();
  db.connection.exec(
    `CREATE TRIGGER favourites_fail BEFORE INSERT ON favourites BEGIN SELECT RAISE(ABORT, 'Injected failure'); END`,
  );

  const {status, body} = await player.put(`/favourites/${turf.id}`);

  expect(status).toBe(500);
  expect(JSON.stringify(body)).not.toContain('Injected failure');
  await waitUntil('the cause is logged', () =>
    server.getOutput().includes('Injected failure'),
  );
});

test('a failed job step is logged', async () => {
  db.run('ALTER TABLE sms_outbox RENAME TO missing_outbox');

  const logLine = await waitUntil('the failure is logged', () =>
    server
      .getOutput()
      .split('\n')
      .find(line => line.includes('Job step failed')),
  );
  db.run('ALTER TABLE missing_outbox RENAME TO sms_outbox');

  expect(logLine).toContain('no such table: sms_outbox');
});
