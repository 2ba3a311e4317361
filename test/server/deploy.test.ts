import {once} from 'node:events';
import {existsSync, mkdirSync, readFileSync} from 'node:fs';
import {request as createRequest} from 'node:http';
import {buildServer} from '../../scripts/serverBundle';
import {getDataPaths} from '../../server/dataDirectory';
import {openDatabase} from '../../server/db/database';
import {createApiClient, getBody, getOutcome} from '../support/apiClient';
import {uploadPhoto} from '../support/photoActions';
import {deployRelease, type Release} from '../support/release';
import {createTemporaryDirectory} from '../support/server';
import {createTurf, signInOwner} from '../support/serverActions';
import {waitUntil} from '../support/waitUntil';

let release: Release;
let sourcePaths: string[];

beforeEach(async () => {
  const releaseDirectory = createTemporaryDirectory();
  sourcePaths = buildServer(releaseDirectory);
  release = await deployRelease(releaseDirectory);
});

afterEach(() => release.close());

function openReleaseDatabase() {
  mkdirSync(release.settings.DATA_DIR, {recursive: true});
  return openDatabase(getDataPaths(release.settings.DATA_DIR).databaseFile);
}

test('the server bundle holds only server/ and domain/', () => {
  const directories = new Set(
    sourcePaths.map(sourcePath => sourcePath.split('/')[0]),
  );
  expect(directories).toEqual(new Set(['server', 'domain']));
});

test("the build serves the API, photos and pages with only the server's dependencies", async () => {
  const owner = await signInOwner(await release.startServer());
  const {coverPhotoUrl} = await getBody(
    uploadPhoto(owner, await createTurf(owner)),
  );

  for (const pathname of [
    new URL(coverPhotoUrl).pathname,
    '/places?q=pune',
    '/terms',
    '/assets/pages.css',
  ]) {
    expect(await getOutcome(owner.get(pathname))).toBe('200');
  }
});

test('the server names each bad setting and exits before it creates anything', async () => {
  const {exit} = release.spawnProcess({
    TOKEN_SECRET: 'short',
    SMS_KEY: undefined,
  });

  expect(await exit).toEqual({
    exitCode: 1,
    output:
      'Invalid setting TOKEN_SECRET: must have at least 32 characters\n' +
      'Invalid setting SMS_KEY: is required\n',
  });
  expect(existsSync(release.settings.DATA_DIR)).toBe(false);
});

test('each response has security headers and a request id that is in the log', async () => {
  const server = await release.startServer();

  for (const pathname of ['/health', '/me', '/terms', '/no-such-route']) {
    const {headers} = await createApiClient(server.url).get(pathname);
    expect(Object.fromEntries(headers)).toMatchObject({
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': expect.any(String),
      'x-request-id': expect.any(String),
    });
    expect(headers.has('x-powered-by')).toBe(false);
    await waitUntil('the request is logged', () =>
      server.getOutput().includes(headers.get('x-request-id')!),
    );
  }
});

test('SIGTERM lets a request in flight finish, then exits with code 0', async () => {
  const server = await release.startServer();
  const request = createRequest(`${server.url}/auth/otp/request`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Expect: '100-continue'},
  });
  await once(request, 'continue');

  const exit = server.kill('SIGTERM');
  await waitUntil('the shutdown begins', () =>
    server.getOutput().includes('shutting down'),
  );
  const [response] = await once(
    request.end('{"phone":"9876543210"}'),
    'response',
  );

  expect(response.statusCode).toBe(200);
  expect(await exit).toMatchObject({exitCode: 0});
});

test('a database from a newer version is rejected and its bytes are untouched', async () => {
  const {connection} = openReleaseDatabase();
  connection.pragma('user_version = 999');
  connection.close();
  const bytes = readFileSync(connection.name);

  expect(await release.spawnProcess().exit).toEqual({
    exitCode: 1,
    output: expect.stringContaining('version 999 is newer'),
  });
  expect(readFileSync(connection.name).equals(bytes)).toBe(true);
});

test('a due job runs at start instead of after its one-minute interval', async () => {
  const db = openReleaseDatabase();
  db.run(
    "INSERT INTO otp_challenges (phone_hash, code_hash, expires_at) VALUES ('phone', 'code', 1)",
  );

  await release.startServer();

  await waitUntil(
    'the expired code is pruned',
    () => !db.get('SELECT 1 FROM otp_challenges'),
  );
  db.connection.close();
});
