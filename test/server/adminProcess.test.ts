import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {runAdmin} from '../support/admin';
import {createApiClient, getBody} from '../support/apiClient';
import {uploadPhoto} from '../support/photoActions';
import {createTemporaryDirectory} from '../support/server';
import {bookSlots, buildRange, reloadBooking} from '../support/serverActions';
import {setUpServer, setUpVenue} from '../support/serverFixture';

function spawnAdmin(dataDirectory: string, ...commandArguments: string[]) {
  const entryFile = require.resolve('../../server/cli/main.ts');
  return spawnSync(
    process.execPath,
    ['--import=tsx', entryFile, ...commandArguments],
    {
      env: {DATA_DIR: dataDirectory},
      encoding: 'utf8',
    },
  );
}

async function setUpVenueOnDisk() {
  const dataDirectory = createTemporaryDirectory();
  return {...(await setUpVenue({}, {dataDirectory})), dataDirectory};
}

async function fetchBytes(url: string) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

test('a directory without a database is rejected and left untouched', async () => {
  const {photoDirectory: emptyDirectory} = (await setUpServer()).context;

  expect(spawnAdmin(emptyDirectory, 'sports', 'list')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('check DATA_DIR'),
  });
  expect(readdirSync(emptyDirectory)).toEqual([]);
});

test('an invalid argument exits with code 2 and says what is expected', () => {
  expect(
    spawnAdmin('', 'sports', 'add', 'Pickle Ball', 'Pickleball'),
  ).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('such as box_cricket'),
  });
});

test("users' text cannot send escapes or line breaks to the terminal", async () => {
  const {server, turf, dataDirectory} = await setUpVenueOnDisk();
  server.db.run('UPDATE turfs SET name = ?', 'A\u001b[2J\nB\u009b\u202eC');

  expect(spawnAdmin(dataDirectory, 'turf', 'find', turf.id).stdout).toContain(
    'A [2J B  C',
  );
});

test('a backup of a running server serves the same booking and photo', async () => {
  const {server, owner, turf, player, dataDirectory} = await setUpVenueOnDisk();
  await getBody(uploadPhoto(owner, turf));
  const booking = await bookSlots(
    server,
    player,
    turf,
    buildRange('19:00', '20:00'),
  );
  const backupDirectory = createTemporaryDirectory();
  expect(spawnAdmin(dataDirectory, 'backup', backupDirectory).status).toBe(0);

  const restoredServer = await setUpServer({dataDirectory: backupDirectory});
  const restored = await reloadBooking(
    createApiClient(restoredServer.url, player.getAccessToken),
    booking,
  );
  expect(restored).toEqual({
    ...booking,
    turf: {
      ...booking.turf,
      coverPhotoUrl: expect.stringContaining(restoredServer.url),
    },
  });
  expect(await fetchBytes(restored.turf.coverPhotoUrl)).toEqual(
    await fetchBytes(booking.turf.coverPhotoUrl),
  );
});

test('a backup defaults to a directory named after the time', async () => {
  const {server, dataDirectory} = await setUpVenueOnDisk();
  await runAdmin(server, 'backup');

  expect(readdirSync(path.join(dataDirectory, 'backups'))).toEqual([
    '2027-01-08_09-00-00',
  ]);
});

test('a backup never overwrites a directory that has files', async () => {
  const {server, dataDirectory} = await setUpVenueOnDisk();

  await expect(runAdmin(server, 'backup', dataDirectory)).rejects.toThrow(
    'is not empty',
  );
});
