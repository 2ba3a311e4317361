import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './server';
import {createTurf, signInOwner, signInUser} from './serverActions';

const openServers: TestServer[] = [];

afterEach(() =>
  Promise.all(openServers.splice(0).map(server => server.close())),
);

/** A server with a frozen clock and manual jobs, which closes after the current Jest test. */
export async function setUpServer(options: TestServerOptions = {}) {
  const server = await startTestServer({isManual: true, ...options});
  openServers.push(server);
  return server;
}

/** `setUpServer` with an owner, a published turf and a player. */
export async function setUpVenue(
  turfOverrides: object = {},
  options: TestServerOptions = {},
) {
  const server = await setUpServer(options);
  const owner = await signInOwner(server);
  const turf = await createTurf(owner, turfOverrides);
  const player = await signInUser(server);
  return {server, owner, turf, player};
}
