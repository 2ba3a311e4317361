import {once} from 'node:events';
import {request as createRequest, type IncomingMessage} from 'node:http';
import {json} from 'node:stream/consumers';
import {gzipSync} from 'node:zlib';
import {LIMITS} from '../../domain/rules/limits';
import {DAY_MS} from '../../domain/rules/time';
import {enqueueSms} from '../../server/sms/outbox';
import {getOutcome} from '../support/apiClient';
import {signInUser} from '../support/serverActions';
import {setUpServer, setUpVenue} from '../support/serverFixture';

const OVERSIZED_BODY = JSON.stringify({name: 'x'.repeat(1024 * 1024)});

async function getRawOutcome(
  url: string,
  headers: Record<string, string>,
  body: string | Buffer,
) {
  const request = createRequest(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', ...headers},
  });
  const [response] = (await once(request.end(body), 'response')) as [
    IncomingMessage,
  ];
  const {error} = (await json(response)) as {error: {code: string}};
  request.destroy();
  return `${response.statusCode} ${error.code}`;
}

test.each([
  ['/auth/otp/request', 'application/json'],
  ['/webhooks/payments', 'application/json'],
  ['/owner/turfs/:id/photos', 'multipart/form-data; boundary=x'],
])('%s rejects an oversized body before it arrives', async (path, type) => {
  const {server, owner, turf} = await setUpVenue();
  const headers = {
    Authorization: `Bearer ${owner.tokens.accessToken}`,
    'Content-Type': type,
    'Content-Length': '20000000',
  };
  expect(
    await getRawOutcome(server.url + path.replace(':id', turf.id), headers, ''),
  ).toBe('413 too_large');
});

test.each([
  ['plain', {}, OVERSIZED_BODY],
  ['chunked', {'Transfer-Encoding': 'chunked'}, OVERSIZED_BODY],
  ['compressed', {'Content-Encoding': 'gzip'}, gzipSync(OVERSIZED_BODY)],
])('a %s body over 1 MB gets 413', async (_kind, headers, body) => {
  const {url} = await setUpServer();
  expect(await getRawOutcome(`${url}/auth/otp/verify`, headers, body)).toBe(
    '413 too_large',
  );
});

test('text is limited by characters, not bytes', async () => {
  const player = await signInUser(await setUpServer());
  const name = '🏏'.repeat(LIMITS.maxNameLength);
  expect(await getOutcome(player.patch('/me', {name}))).toBe('200');
  expect(
    (await player.patch('/me', {name: `${name}x`})).body.error.fields,
  ).toEqual({
    name: 'Use at most 80 characters',
  });
});

test('a page holds at most 100 items', async () => {
  const player = await signInUser(await setUpServer());
  expect(await getOutcome(player.get('/bookings?limit=100'))).toBe('200');
  expect(await getOutcome(player.get('/bookings?limit=101'))).toBe(
    '400 invalid_request',
  );
});

describe('the request rate', () => {
  async function setUpLimitedPlayer() {
    const server = await setUpServer({
      rateLimits: {requestsPerUserPerMinute: 1},
    });
    const player = await signInUser(server);
    await player.get('/me');
    return {server, player};
  }

  test('of a user is limited across routes, with a retry time', async () => {
    const {player} = await setUpLimitedPlayer();
    const {status, headers, body} = await player.get('/bookings');
    expect(status).toBe(429);
    expect(body.error.retryAfterSeconds).toBeGreaterThan(0);
    expect(headers.get('retry-after')).toBe(
      String(body.error.retryAfterSeconds),
    );
  });

  test('of one user does not limit another at the same address', async () => {
    const otherPlayer = await signInUser((await setUpLimitedPlayer()).server);
    expect(await getOutcome(otherPlayer.get('/me'))).toBe('200');
  });

  test('of an address ignores X-Forwarded-For when no proxy is trusted', async () => {
    const {url} = await setUpServer({
      rateLimits: {requestsPerAddressPerMinute: 1},
    });
    const refreshSessionFrom = (address: string) =>
      getRawOutcome(`${url}/auth/refresh`, {'X-Forwarded-For': address}, '{}');
    await refreshSessionFrom('192.0.2.1');
    expect(await refreshSessionFrom('192.0.2.2')).toBe('429 rate_limited');
  });
});

test('a user is sent at most 100 booking messages in 24 hours', async () => {
  const server = await setUpServer();
  const player = await signInUser(server);
  async function countSentMessages(queuedCount: number) {
    await server.db.write(() => {
      for (let index = 0; index < queuedCount; index++) {
        enqueueSms(server, player.id, 'Update');
      }
    });
    await server.runJobs();
    return server.smsRelay.messages
      .splice(0)
      .filter(({text}) => text === 'Update').length;
  }

  expect(await countSentMessages(101)).toBe(100);
  server.clock.advance(DAY_MS);
  expect(await countSentMessages(1)).toBe(1);
});
