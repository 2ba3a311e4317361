import {createApiClient} from '../support/apiClient';
import type {Release, ReleaseServer} from '../support/release';
import {signInOwner, signInUser, type TestUser} from '../support/serverActions';
import {waitUntil} from '../support/waitUntil';

const PLAYER_COUNT = 200;

/** Two server processes on one database, and their users. */
export interface Cluster {
  release: Release;
  /** The processes that are up. */
  servers: ReleaseServer[];
  owner: TestUser;
  players: TestUser[];
  /** Round-robin, like a reverse proxy. Waits while no process is up. */
  getNextUrl(): Promise<string>;
}

export async function startCluster(release: Release): Promise<Cluster> {
  const servers = await Promise.all([
    release.startServer(),
    release.startServer(),
  ]);
  let requestCount = 0;
  return {
    release,
    servers,
    owner: await signInOwner(servers[0]),
    players: await Promise.all(
      Array.from({length: PLAYER_COUNT}, (_, index) =>
        signInUser(servers[index % servers.length]!),
      ),
    ),
    getNextUrl: () =>
      waitUntil(
        'a server is up',
        () => servers[requestCount++ % servers.length]?.url,
      ),
  };
}

/** A client for `user` at the next process. */
export async function getClient(cluster: Cluster, user: TestUser) {
  return createApiClient(
    await cluster.getNextUrl(),
    () => user.tokens.accessToken,
  );
}
