import {resolve} from 'node:path';
import fc from 'fast-check';
import {ERROR_STATUSES} from '../../domain/api/errors';
import type {Route} from '../../domain/api/route';
import {routes, type RouteName} from '../../domain/api/routes';
import type {GatewayEvent} from '../standIns/gateway';
import type {ApiResponse} from '../support/apiClient';
import {uploadPhoto, createImage} from '../support/photoActions';
import {createRouteFixture} from '../support/routeFixture';
import {
  buildValidRequests,
  parseResponseBody,
  sendRouteRequest,
} from '../support/routeRequests';
import {setUpServer} from '../support/serverFixture';

const RUN_OPTIONS = {seed: 1, numRuns: 40};

const EDGE_CASE_TEXTS = [
  '',
  ' ',
  '\u0000',
  '\ud800',
  '\u202e',
  '%',
  '../..',
  '"',
  "'; --",
  '<b>',
  '__proto__',
  'constructor',
  'null',
  'NaN',
  'Infinity',
  '1e308',
  '१२३',
  '🏏'.repeat(80),
  'x'.repeat(5000),
  '24:00',
  '00:00',
  '2027-02-30',
  '0000-01-01',
  '2000-01-01',
  '2099-12-31',
  '2000-01-01T00:00+23:59',
  '2027-01-15T09:30:00.001Z',
  '2027-12-31T23:59:59.999999Z',
  '2099-12-31T23:59:59-23:59',
  '9007199254740991',
  '9007199254740991_0',
  '9007199254740991_0_0',
];
const EDGE_CASE_NUMBERS = [
  0,
  -1,
  1,
  0.5,
  5e-324,
  90,
  -180,
  2 ** 31,
  2 ** 53,
  1e308,
];

const anyText = fc.oneof(
  fc.constantFrom(...EDGE_CASE_TEXTS),
  fc.string({unit: 'binary'}),
);
const anyValue = fc.oneof(
  {weight: 3, arbitrary: anyText},
  {
    weight: 2,
    arbitrary: fc.constantFrom<unknown>(
      ...EDGE_CASE_NUMBERS,
      undefined,
      null,
      true,
      [],
      {},
    ),
  },
  {weight: 1, arbitrary: fc.jsonValue({maxDepth: 2})},
);

/** `value` with one field, at any depth, replaced. */
function generateMutation<Value extends object>(
  value: Value,
): fc.Arbitrary<Value> {
  return fc.oneof(
    ...Object.entries(value).map(([key, field]) => {
      const isNested =
        Object.keys(Object(field) === field ? field : {}).length > 0;
      const anyField = isNested
        ? fc.oneof(
            {weight: 9, arbitrary: generateMutation(field)},
            {weight: 1, arbitrary: anyValue},
          )
        : anyValue;
      return anyField.map(mutated =>
        Object.assign(Array.isArray(value) ? [] : {}, value, {[key]: mutated}),
      );
    }),
  );
}

function expectClientError({
  status,
  body,
}: Pick<ApiResponse, 'status' | 'body'>) {
  expect(status).toBeLessThan(500);
  expect(ERROR_STATUSES).toHaveProperty(body.error.code, status);
}

async function setUpRoute(name: RouteName) {
  const fixture = await createRouteFixture(await setUpServer());
  const {owner, player} = fixture.users;
  return {
    fixture,
    request: buildValidRequests(fixture)[name],
    caller: routes[name].access === 'owner' ? owner : player,
  };
}

const ROUTE_NAMES_WITH_INPUT = (Object.entries(routes) as [RouteName, Route][])
  .filter(([, {params, query, body}]) => params || query || body)
  .map(([name]) => name);

test.each(ROUTE_NAMES_WITH_INPUT)(
  '%s responds to a mutated request with its schema or a 4xx error',
  async name => {
    const {request, caller} = await setUpRoute(name);
    const property = fc.asyncProperty(
      generateMutation(request),
      async mutated => {
        const response = await sendRouteRequest(caller, name, mutated);
        if (response.status >= 300) {
          expectClientError(response);
        } else if (mutated.params === request.params) {
          // An empty path parameter can select another route.
          expect(response.body).toEqual(parseResponseBody(name, response.body));
        }
      },
    );
    await fc.assert(property, RUN_OPTIONS);
  },
);

test('a body that cannot be decoded gets a 4xx error', async () => {
  const {fixture, caller} = await setUpRoute('createTurf');
  const anyRequest = fc.record({
    path: fc.constantFrom(
      '/auth/otp/verify',
      '/webhooks/payments',
      '/owner/turfs',
      `/owner/turfs/${fixture.turf.id}/photos`,
    ),
    type: fc.constantFrom(
      'application/json',
      'application/json; charset=utf-16',
      'application/json; charset=latin1',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
      ';',
    ),
    encoding: fc.constantFrom('identity', 'identity', 'gzip', 'br', 'unknown'),
    body: fc.oneof(
      anyText,
      fc.constantFrom(
        '{"name":',
        '--x\r\nContent-Disposition: form-data',
        '['.repeat(100_000) + ']'.repeat(100_000),
      ),
    ),
  });
  const property = fc.asyncProperty(
    anyRequest,
    async ({path, type, encoding, body}) => {
      const response = await fetch(fixture.server.url + path, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${caller.tokens.accessToken}`,
          'Content-Type': type,
          'Content-Encoding': encoding,
        },
        body,
      });
      expectClientError({status: response.status, body: await response.json()});
    },
  );
  await fc.assert(property, {...RUN_OPTIONS, numRuns: 200});
});

test('a signed webhook with a mutated field gets 200', async () => {
  const {server, booking} = await createRouteFixture(await setUpServer());
  const event: GatewayEvent = server.gateway.recordPayment(
    booking.payment.gatewayOrderId,
  );
  const property = fc.asyncProperty(generateMutation(event), async mutated => {
    expect(await server.gateway.deliverEvent(mutated)).toBe(200);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('a truncated photo gets a 4xx error', async () => {
  const {fixture, caller} = await setUpRoute('uploadTurfPhoto');
  const bytes = await createImage().jpeg().toBuffer();
  const property = fc.asyncProperty(
    fc.nat(Math.floor(bytes.length / 2)),
    async length => {
      expectClientError(
        await uploadPhoto(caller, fixture.turf, bytes.subarray(0, length)),
      );
    },
  );
  await fc.assert(property, RUN_OPTIONS);
});

test('the split page and its calendar file render any stored names', async () => {
  const {server, users, turf, booking, split} = await createRouteFixture(
    await setUpServer(),
  );
  const pagePath = new URL(split.url).pathname;
  const property = fc.asyncProperty(anyText, async text => {
    await users.owner.patch(`/owner/turfs/${turf.id}`, {
      name: text,
      address: text,
    });
    await users.player.put(`/bookings/${booking.id}/split`, {
      players: [text, text],
      upiId: split.upiId,
    });
    for (const path of [pagePath, `${pagePath}/game.ics`]) {
      expect((await server.anonymous.get(path)).status).toBe(200);
    }
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('no path or header makes a public page respond with 5xx', async () => {
  const {server, split} = await createRouteFixture(
    await setUpServer({webDirectory: resolve('public')}),
  );
  const anyRequest = fc.record({
    prefix: fc.constantFrom(
      '/',
      '/app',
      '/app/',
      '/photos/',
      '/assets/pages.css',
      '/terms',
      '/privacy',
      '/delete-account',
      '/split/',
      '/socket.io/',
      new URL(split.url).pathname,
    ),
    suffix: fc.oneof(
      anyText,
      fc.constantFrom(
        '',
        '%00',
        '%ff',
        '%2e%2e%2fpitchlight.db',
        '/game.ics',
        '//',
        '?a=%',
      ),
    ),
    headers: fc.constantFrom<Record<string, string>>(
      {},
      {Range: 'bytes=9999999-'},
      {'If-Match': 'x'},
      {'X-Forwarded-For': 'x'},
    ),
  });
  const property = fc.asyncProperty(
    anyRequest,
    async ({prefix, suffix, headers}) => {
      const response = await fetch(server.url + prefix + suffix, {
        headers,
        redirect: 'manual',
      });
      await response.arrayBuffer();
      expect(response.status).toBeLessThan(500);
    },
  );
  await fc.assert(property, {...RUN_OPTIONS, numRuns: 300});
});
