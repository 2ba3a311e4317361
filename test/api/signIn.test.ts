import crypto from 'node:crypto';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../domain/rules/time';
import {getBody, getOutcome} from '../support/apiClient';
import {readLatestCode} from '../support/serverActions';
import {setUpServer} from '../support/serverFixture';

const PHONE = '+919876543210';

async function setUpSignIn(options = {}) {
  const server = await setUpServer(options);
  const requestCode = (phone = PHONE) =>
    server.anonymous.post('/auth/otp/request', {phone});
  const verifyCode = (code = readLatestCode(server, PHONE), name?: string) =>
    server.anonymous.post('/auth/otp/verify', {phone: PHONE, code, name});
  async function enterWrongCodes(count: number) {
    for (let index = 0; index < count; index++) {
      expect(await getOutcome(verifyCode('0'))).toBe('401 invalid_code');
    }
  }
  return {server, requestCode, verifyCode, enterWrongCodes};
}

function setNextRandomCode(value: number) {
  jest.spyOn(crypto, 'randomInt').mockImplementationOnce(() => value);
}

test.each([
  '98765 43210',
  '098765-43210',
  '+91 (98765) 43210',
  '919876543210',
  '0091 9876543210',
  '९८७६५४३२१०',
  ' 9876543210\n',
])('sends the code for %j to the E.164 number', async phone => {
  const {server, requestCode} = await setUpSignIn();
  await getBody(requestCode(phone));
  expect(server.smsRelay.messages).toMatchObject([{to: PHONE}]);
});

test('rejects a number that is too short, naming the field', async () => {
  const {requestCode} = await setUpSignIn();
  expect(await requestCode('98765')).toMatchObject({
    status: 400,
    body: {error: {fields: {phone: 'Enter a valid phone number'}}},
  });
});

test('a new user who sends no name has an empty name', async () => {
  const {requestCode, verifyCode} = await setUpSignIn();
  await requestCode();
  expect((await getBody(verifyCode())).user).toMatchObject({
    phone: PHONE,
    name: '',
    roles: ['player'],
  });
});

test('a later sign-in does not overwrite the name', async () => {
  const {server, requestCode, verifyCode} = await setUpSignIn();
  await requestCode();
  await verifyCode(undefined, 'First Name');
  server.clock.advance(MINUTE_MS);
  await requestCode();
  expect((await getBody(verifyCode(undefined, 'Second Name'))).user.name).toBe(
    'First Name',
  );
});

test('a code keeps its leading zeros', async () => {
  const {requestCode, verifyCode} = await setUpSignIn();
  setNextRandomCode(4217);
  await requestCode();
  expect(await getOutcome(verifyCode('4217'))).toBe('401 invalid_code');
  expect(await getOutcome(verifyCode('004217'))).toBe('200');
});

test('a code pasted with spaces is accepted', async () => {
  const {requestCode, verifyCode} = await setUpSignIn();
  setNextRandomCode(123456);
  await requestCode();
  expect(await getOutcome(verifyCode(' 123 456 '))).toBe('200');
});

test('a code works once', async () => {
  const {requestCode, verifyCode} = await setUpSignIn();
  await requestCode();
  await getBody(verifyCode());
  expect(await getOutcome(verifyCode())).toBe('401 invalid_code');
});

test('a code expires after five minutes', async () => {
  const {server, requestCode, verifyCode} = await setUpSignIn();
  await requestCode();
  server.clock.advance(5 * MINUTE_MS);
  expect(await getOutcome(verifyCode())).toBe('401 invalid_code');
});

test('five wrong codes lock the number for 15 minutes', async () => {
  const {requestCode, verifyCode, enterWrongCodes} = await setUpSignIn();
  await requestCode();
  await enterWrongCodes(5);
  const response = await verifyCode();
  expect(response).toMatchObject({
    status: 429,
    body: {error: {retryAfterSeconds: 900}},
  });
  expect(response.headers.get('Retry-After')).toBe('900');
});

test('a locked number can sign in after the lockout', async () => {
  const {server, requestCode, verifyCode, enterWrongCodes} =
    await setUpSignIn();
  await requestCode();
  await enterWrongCodes(5);
  server.clock.advance(15 * MINUTE_MS);
  await requestCode();
  expect(await getOutcome(verifyCode())).toBe('200');
});

test('a new code does not reset the failure count', async () => {
  const {server, requestCode, verifyCode, enterWrongCodes} =
    await setUpSignIn();
  await requestCode();
  await enterWrongCodes(3);
  server.clock.advance(MINUTE_MS);
  await requestCode();
  await enterWrongCodes(2);
  expect(await getOutcome(verifyCode())).toBe('429 rate_limited');
});

test('a second code requires a delay of 30 seconds', async () => {
  const {server, requestCode} = await setUpSignIn();
  await requestCode();
  server.clock.advance(10 * SECOND_MS);
  expect((await requestCode()).body.error.retryAfterSeconds).toBe(20);
});

test('a number receives at most five codes an hour', async () => {
  const {server, requestCode} = await setUpSignIn();
  for (let index = 0; index < 5; index++) {
    await getBody(requestCode());
    server.clock.advance(MINUTE_MS);
  }
  expect((await requestCode()).body.error.retryAfterSeconds).toBe(55 * 60);
});

test('the hourly SMS budget applies across numbers', async () => {
  const {requestCode} = await setUpSignIn({rateLimits: {otpsPerHour: 1}});
  await getBody(requestCode());
  expect(await getOutcome(requestCode('9876543211'))).toBe('429 rate_limited');
});

test('a failed SMS is reported and can be retried immediately', async () => {
  const {server, requestCode} = await setUpSignIn();
  server.smsRelay.setMode('fail');
  expect(await getOutcome(requestCode())).toBe('503 sms_unavailable');
  server.smsRelay.setMode('ok');
  expect(await getOutcome(requestCode())).toBe('200');
});

test('an SMS that the relay rejects does not count towards the hourly budget', async () => {
  const {server, requestCode} = await setUpSignIn({
    rateLimits: {otpsPerHour: 1},
  });
  server.smsRelay.setMode('fail');
  await requestCode();
  server.smsRelay.setMode('ok');
  expect(await getOutcome(requestCode())).toBe('200');
});

test('an SMS to an unreachable relay does not count towards the hourly budget', async () => {
  const {server, requestCode} = await setUpSignIn({
    rateLimits: {otpsPerHour: 1},
  });
  await server.smsRelay.close();
  await requestCode();
  expect(await getOutcome(requestCode())).toBe('503 sms_unavailable');
});

describe('an SMS request that times out', () => {
  async function setUpTimedOutRequest(options = {}) {
    const {server, requestCode} = await setUpSignIn(options);
    const shortTimeout = AbortSignal.timeout(1);
    jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(shortTimeout);
    server.smsRelay.setMode('hang');
    expect(await getOutcome(requestCode())).toBe('503 sms_unavailable');
    server.smsRelay.setMode('ok');
    return {requestCode};
  }

  test('counts towards the hourly budget', async () => {
    const {requestCode} = await setUpTimedOutRequest({
      rateLimits: {otpsPerHour: 1},
    });
    expect(await getOutcome(requestCode('9876543211'))).toBe(
      '429 rate_limited',
    );
  });

  test('can be retried immediately for the same number', async () => {
    const {requestCode} = await setUpTimedOutRequest();
    expect(await getOutcome(requestCode())).toBe('200');
  });
});

test('expired codes are pruned', async () => {
  const {server, requestCode} = await setUpSignIn();
  await requestCode();
  server.clock.advance(HOUR_MS);
  await server.runJobs();
  expect(
    server.db.all(
      'SELECT phone_hash FROM otp_challenges UNION SELECT phone_hash FROM otp_sends',
    ),
  ).toEqual([]);
});
