import {DAY_MS, MINUTE_MS} from '../../domain/rules/time';
import {createApiClient, getBody, getOutcome} from '../support/apiClient';
import {signInUser} from '../support/serverActions';
import {setUpServer} from '../support/serverFixture';

async function setUpSession() {
  const server = await setUpServer();
  const player = await signInUser(server);
  return {
    server,
    player,
    refreshTokens: ({refreshToken}) =>
      server.anonymous.post('/auth/refresh', {refreshToken}),
    requestMe: ({accessToken}) =>
      createApiClient(server.url, () => accessToken).get('/me'),
  };
}

test('an access token expires after 15 minutes', async () => {
  const {server, player, requestMe} = await setUpSession();
  server.clock.advance(15 * MINUTE_MS - 1);
  expect(await getOutcome(requestMe(player.tokens))).toBe('200');
  server.clock.advance(1);
  expect(await getOutcome(requestMe(player.tokens))).toBe(
    '401 unauthenticated',
  );
});

test('a refresh whose response was lost can be repeated', async () => {
  const {player, refreshTokens} = await setUpSession();
  await refreshTokens(player.tokens);
  const repeated = await getBody(refreshTokens(player.tokens));
  expect(await getOutcome(refreshTokens(repeated))).toBe('200');
});

test('two concurrent refreshes receive the same successor', async () => {
  const {player, refreshTokens} = await setUpSession();
  const [first, second] = await Promise.all([
    getBody(refreshTokens(player.tokens)),
    getBody(refreshTokens(player.tokens)),
  ]);
  expect(first.refreshToken).toBe(second.refreshToken);
  expect(first.refreshToken).not.toBe(player.tokens.refreshToken);
});

test('reusing a token after its successor was used ends the session', async () => {
  const {player, refreshTokens, requestMe} = await setUpSession();
  const successor = await getBody(refreshTokens(player.tokens));
  const latest = await getBody(refreshTokens(successor));
  expect(await getOutcome(refreshTokens(player.tokens))).toBe(
    '401 unauthenticated',
  );
  expect(await getOutcome(requestMe(latest))).toBe('401 unauthenticated');
});

test('a refresh token with an altered generation is rejected', async () => {
  const {player, refreshTokens} = await setUpSession();
  const refreshToken = player.tokens.refreshToken.replace('.0.', '.5.');
  expect(await getOutcome(refreshTokens({refreshToken}))).toBe(
    '401 unauthenticated',
  );
});

test('a session ends after 90 days', async () => {
  const {server, player, refreshTokens} = await setUpSession();
  server.clock.advance(90 * DAY_MS);
  expect(await getOutcome(refreshTokens(player.tokens))).toBe(
    '401 unauthenticated',
  );
});

test('an expired session is pruned', async () => {
  const {server} = await setUpSession();
  server.clock.advance(90 * DAY_MS);
  await server.runJobs();
  expect(server.db.all('SELECT id FROM sessions')).toEqual([]);
});

test('sign-out invalidates the access token immediately', async () => {
  const {server, player} = await setUpSession();
  await server.anonymous.post('/auth/sign-out', player.tokens);
  expect(await getOutcome(player.get('/me'))).toBe('401 unauthenticated');
});

describe('sign-out token', () => {
  test('ends the session', async () => {
    const {server, player} = await setUpSession();
    const {signOutToken} = player.tokens;
    await server.anonymous.post('/auth/sign-out', {signOutToken});
    expect(await getOutcome(player.get('/me'))).toBe('401 unauthenticated');
  });

  test('cannot be exchanged for other tokens', async () => {
    const {player, refreshTokens} = await setUpSession();
    const refreshToken = player.tokens.signOutToken;
    expect(await getOutcome(refreshTokens({refreshToken}))).toBe(
      '401 unauthenticated',
    );
  });

  test('ends nothing without its signature', async () => {
    const {server, player} = await setUpSession();
    const signOutToken = player.tokens.signOutToken.replace(
      /\..*/,
      '.unsigned',
    );
    await server.anonymous.post('/auth/sign-out', {signOutToken});
    expect(await getOutcome(player.get('/me'))).toBe('200');
  });
});

test('a push token moves to the user who registered it last', async () => {
  const {server, player} = await setUpSession();
  const nextPlayer = await signInUser(server);
  await player.patch('/me', {pushToken: 'device-1'});
  await nextPlayer.patch('/me', {pushToken: 'device-1'});
  expect((await getBody(player.get('/me'))).pushToken).toBeNull();
});

test('updating one notification preference keeps the other', async () => {
  const {player} = await setUpSession();
  const user = await getBody(
    player.patch('/me', {notifyPrefs: {reminders: false}}),
  );
  expect(user.notifyPrefs).toEqual({reminders: false, updates: true});
});
