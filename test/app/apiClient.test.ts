import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import type {RequestHandler} from 'express';
import {DAY_MS} from '../../domain/rules/time';
import {accountService} from '../../src/services/accountService';
import {openLiveConnection, watchTurf} from '../../src/services/liveConnection';
import {endSession} from '../../src/services/session/sessionLifecycle';
import {startServices} from '../../src/services/startServices';
import {useSessionStore} from '../../src/store/sessionStore';
import {setPlatform} from '../adapters/setPlatform';
import {getBody} from '../support/apiClient';
import type {TestServer} from '../support/server';
import {buildRange, requestHold} from '../support/serverActions';
import {setUpVenue} from '../support/serverFixture';
import {
  ACCESS_TOKEN_EXPIRY_MS,
  createStoredSession,
} from '../support/storedSession';
import {createFakeAdapters} from './support/fakeAdapters';
import {setAirplaneMode} from './support/network';

const cleanups: (() => void)[] = [];

afterEach(() => cleanups.splice(0).forEach(cleanup => cleanup()));

const getStatus = () => useSessionStore.getState().status;

async function setUpClient() {
  const venue = await setUpVenue();
  const adapters = createFakeAdapters(venue.server.url);
  await adapters.secrets.writeSecret(
    await createStoredSession(venue.server, venue.player),
  );
  cleanups.push(startServices(adapters));
  await waitFor(() => expect(getStatus()).toBe('signedIn'));
  return {...venue, secrets: adapters.secrets};
}

/** Returns a middleware mock that passes requests on until it is given another implementation. */
function spyOnRoute(server: TestServer, path: string) {
  const middleware = jest.fn<unknown, Parameters<RequestHandler>>(
    (_request, _response, next) => next(),
  );
  server.frontRouter.use(path, middleware);
  return middleware;
}

async function setUpExpiredToken() {
  const client = await setUpClient();
  client.server.clock.advance(ACCESS_TOKEN_EXPIRY_MS);
  return {...client, refreshRoute: spyOnRoute(client.server, '/auth/refresh')};
}

describe('token refresh', () => {
  test('five calls that get 401 together share one refresh and are each retried', async () => {
    const {server, refreshRoute} = await setUpExpiredToken();
    const meRoute = spyOnRoute(server, '/me');

    await Promise.all(Array.from({length: 5}, () => accountService.getMe()));

    expect(refreshRoute).toHaveBeenCalledTimes(1);
    expect(meRoute).toHaveBeenCalledTimes(10);
    expect(getStatus()).toBe('signedIn');
  });

  test('a lost refresh response does not sign out', async () => {
    const {player, refreshRoute} = await setUpExpiredToken();
    refreshRoute.mockImplementationOnce((_request, response, next) => {
      response.end = () => response.destroy();
      next();
    });

    await expect(accountService.getMe()).rejects.toMatchObject({
      code: 'offline',
    });

    await expect(accountService.getMe()).resolves.toMatchObject({
      id: player.id,
    });
  });

  test('a 5xx from the refresh does not sign out', async () => {
    const {player, refreshRoute} = await setUpExpiredToken();
    refreshRoute.mockImplementationOnce((_request, response) =>
      response.status(502).send('<h1>Bad Gateway</h1>'),
    );

    await expect(accountService.getMe()).rejects.toMatchObject({
      code: 'internal_error',
    });

    await expect(accountService.getMe()).resolves.toMatchObject({
      id: player.id,
    });
  });

  test('uses the stored token after another tab has rotated it twice', async () => {
    const {server, player, secrets} = await setUpClient();
    const stored = JSON.parse((await secrets.readSecret())!);
    const secondTokens = await getBody(
      server.anonymous.post('/auth/refresh', stored),
    );
    const thirdTokens = await getBody(
      server.anonymous.post('/auth/refresh', secondTokens),
    );
    await secrets.writeSecret(JSON.stringify({...stored, ...thirdTokens}));
    server.clock.advance(ACCESS_TOKEN_EXPIRY_MS);

    await expect(accountService.getMe()).resolves.toMatchObject({
      id: player.id,
    });
  });

  test('a rejected refresh token signs out', async () => {
    const {server, secrets} = await setUpClient();
    server.clock.advance(91 * DAY_MS);

    await expect(accountService.getMe()).rejects.toMatchObject({
      code: 'unauthenticated',
    });

    expect(getStatus()).toBe('signedOut');
    expect(await secrets.readSecret()).toBeNull();
  });

  test('a refresh that completes after sign-out stores nothing', async () => {
    const {secrets, refreshRoute} = await setUpExpiredToken();
    refreshRoute.mockImplementationOnce((_request, _response, next) =>
      endSession().then(next),
    );

    await expect(accountService.getMe()).rejects.toMatchObject({
      code: 'unauthenticated',
    });

    expect(await secrets.readSecret()).toBeNull();
  });
});

describe('requests', () => {
  test("a rejected call carries the server's code and field errors", async () => {
    await setUpClient();

    await expect(
      accountService.updateMe({body: {name: ' '}}),
    ).rejects.toMatchObject({fields: {name: 'Enter a name'}});
  });

  test('a write fails while offline', async () => {
    await setUpClient();
    setAirplaneMode(true);

    await expect(
      accountService.updateMe({body: {name: 'Asha'}}),
    ).rejects.toMatchObject({code: 'offline'});
  });

  test('a network that Android has not validated is online if the server answers', async () => {
    await setUpClient();
    setPlatform('android');
    const [reportState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

    reportState({
      isConnected: true,
      isInternetReachable: false,
    } as NetInfoState);

    await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
  });

  test('a response that arrives after sign-out is discarded', async () => {
    const {server} = await setUpClient();
    spyOnRoute(server, '/me').mockImplementationOnce(
      (_request, _response, next) => endSession().then(next),
    );

    await expect(accountService.getMe()).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('live connection', () => {
  test('replaces an expired token and joins the turfs that were already watched', async () => {
    const {server, turf, player} = await setUpExpiredToken();
    const listeners = {onSlotsChange: jest.fn(), onInboxChange: jest.fn()};
    cleanups.push(
      watchTurf(turf.id),
      openLiveConnection(server.url, listeners),
    );
    await waitFor(() =>
      expect(listeners.onSlotsChange).toHaveBeenCalledTimes(1),
    );

    await getBody(requestHold(player, turf, buildRange('19:00', '20:00')));
    await server.runJobs();

    await waitFor(() =>
      expect(listeners.onSlotsChange).toHaveBeenNthCalledWith(2, turf.id),
    );
  });
});
