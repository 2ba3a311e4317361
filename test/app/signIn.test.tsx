import {fireEvent, screen} from '@testing-library/react-native';
import {MINUTE_MS} from '../../domain/rules/time';
import {saveChallengeCode} from '../../server/auth/otpQueries';
import type {TestServer} from '../support/server';
import {readLatestCode, signInUser} from '../support/serverActions';
import {setUpServer} from '../support/serverFixture';
import {dropNextResponse, setAirplaneMode} from './support/network';
import {renderApp} from './support/renderApp';
import {enterCode, signIn, submitPhone} from './support/signInSteps';

const PHONE = '+919876543210';
const CODE = '004217';
const WRONG_CODE = '111111';

function replaceSentCode(
  {db, clock, context: {tokenCodec}}: TestServer,
  code: string,
) {
  return db.write(() =>
    saveChallengeCode(db, {
      phoneHash: tokenCodec.hashOtpValue(PHONE),
      codeHash: tokenCodec.hashOtpValue(`${PHONE}:${code}`),
      expiresAt: clock.now() + MINUTE_MS,
    }),
  );
}

async function openCodeStep() {
  const server = await setUpServer();
  const device = await renderApp(server);
  await submitPhone(PHONE);
  await screen.findByLabelText('6-digit code');
  await replaceSentCode(server, CODE);
  return {server, device};
}

describe('phone step', () => {
  test.each([
    ['098765-43210', PHONE],
    ['+44 7911 123456', '+447911123456'],
  ])('sends the code for "%s" to %s', async (text, expectedPhone) => {
    const server = await setUpServer();
    await renderApp(server);

    await submitPhone(text);

    await screen.findByLabelText('6-digit code');
    expect(readLatestCode(server, expectedPhone)).toHaveLength(6);
  });

  test('rejects an incomplete number without sending a code', async () => {
    const server = await setUpServer();
    await renderApp(server);

    await submitPhone('98765');

    expect(
      await screen.findByText('Enter a valid phone number'),
    ).toBeOnTheScreen();
    expect(server.smsRelay.messages).toEqual([]);
  });

  test('shows the retry delay after a 429', async () => {
    const server = await setUpServer();
    await server.anonymous.post('/auth/otp/request', {phone: PHONE});
    await renderApp(server);

    await submitPhone(PHONE);

    expect(
      await screen.findByText(/Try again in \d+ seconds/),
    ).toBeOnTheScreen();
  });

  test('returns to the sent code when the number is left unchanged', async () => {
    const {server} = await openCodeStep();

    fireEvent.press(screen.getByRole('button', {name: 'Change number'}));
    fireEvent.press(await screen.findByRole('button', {name: 'Send code'}));

    expect(await screen.findByText(/Resend in \d+ s/)).toBeOnTheScreen();
    expect(server.smsRelay.messages).toHaveLength(1);
  });
});

describe('code step', () => {
  test.each([
    ['with leading zeros', CODE],
    [
      'pasted with its message',
      `${CODE} is your Pitchlight code. It works for 5 minutes.`,
    ],
    ['in Devanagari digits', '००४२१७'],
  ])('submits a code %s', async (_description, text) => {
    await openCodeStep();

    await enterCode(text);

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });

  test('a pasted code replaces the digits typed before it', async () => {
    await openCodeStep();

    await enterCode('12');
    await enterCode(`12${CODE}`);

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });

  test('does not accept the code without its leading zeros', async () => {
    await openCodeStep();

    await enterCode('4217');

    expect(screen.getByRole('button', {name: 'Verify'})).toBeDisabled();
  });

  test('clears a wrong code and shows an error', async () => {
    await openCodeStep();

    await enterCode(WRONG_CODE);

    expect(
      await screen.findByText('That code is wrong or has expired.'),
    ).toBeOnTheScreen();
    expect(await screen.findByDisplayValue('')).toBeOnTheScreen();
  });

  test('shows the retry delay after five wrong codes', async () => {
    const {server} = await openCodeStep();
    for (let attempt = 0; attempt < 5; attempt++) {
      await server.anonymous.post('/auth/otp/verify', {
        phone: PHONE,
        code: WRONG_CODE,
      });
    }

    await enterCode(CODE);

    expect(
      await screen.findByText('Too many attempts. Try again in 15 minutes.'),
    ).toBeOnTheScreen();
  });

  test('keeps the code after a network failure, so that Verify can send it again', async () => {
    await openCodeStep();
    setAirplaneMode(true);
    await enterCode(CODE);
    await screen.findByText(/No connection/);

    setAirplaneMode(false);
    fireEvent.press(screen.getByRole('button', {name: 'Verify'}));

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });
});

describe('a lost response', () => {
  test('to the code request still lets the code that arrived be entered', async () => {
    const server = await setUpServer();
    await renderApp(server);
    dropNextResponse('/otp/request');
    await submitPhone(PHONE);

    fireEvent.press(await screen.findByText('I already have a code'));
    await enterCode(readLatestCode(server, PHONE));

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });

  test('to the verification explains why the same code then fails', async () => {
    await openCodeStep();
    dropNextResponse('/otp/verify');
    await enterCode(CODE);
    await screen.findByText(/No connection/);

    fireEvent.press(screen.getByRole('button', {name: 'Verify'}));

    expect(await screen.findByText(/Ask for a new one/)).toBeOnTheScreen();
  });
});

describe('name step', () => {
  test('is skipped for a returning user', async () => {
    const server = await setUpServer();
    const player = await signInUser(server);
    server.clock.advance(MINUTE_MS);
    await renderApp(server);

    await signIn(server, player.phone);

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  });

  test('is shown again after the app is killed on it', async () => {
    const {device} = await openCodeStep();
    await enterCode(CODE);
    await screen.findByLabelText('Your name');

    device.restartApp();

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });
});
