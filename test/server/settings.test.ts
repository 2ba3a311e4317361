import {parseSettings, serverSettingsSchema} from '../../server/settings';

const REQUIRED_SETTINGS = {
  PORT: '8080',
  PUBLIC_URL: 'https://pitchlight.example/',
  DATA_DIR: '/var/lib/pitchlight',
  TOKEN_SECRET: 'x'.repeat(32),
  SMS_URL: 'https://sms.example/messages',
  SMS_KEY: 'sms-key',
  GATEWAY_URL: 'http://127.0.0.1:9000',
  GATEWAY_KEY: 'gateway-key',
  GATEWAY_WEBHOOK_SECRET: 'webhook-secret',
};

function parseOverriddenSettings(overrides: NodeJS.ProcessEnv) {
  return parseSettings(serverSettingsSchema, {
    ...REQUIRED_SETTINGS,
    ...overrides,
  });
}

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(parseOverriddenSettings({})).toMatchObject({
    HOST: '127.0.0.1',
    TRUST_PROXY: 0,
  });
});

test.each(Object.keys(REQUIRED_SETTINGS))(
  '%s must not be missing or blank',
  name => {
    for (const value of [undefined, '', ' ']) {
      expect(() => parseOverriddenSettings({[name]: value})).toThrow(
        `Invalid setting ${name}:`,
      );
    }
  },
);

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TOKEN_SECRET', 'x'.repeat(31)],
  ['PUBLIC_URL', 'http://pitchlight.example'],
  ['PUBLIC_URL', 'https://pitchlight.example/api'],
  ['SMS_URL', 'http://127.0.0.1.sms.example'],
  ['GATEWAY_URL', 'http://gateway.example'],
  ['OTPS_PER_HOUR', '0'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => parseOverriddenSettings({[name]: value})).toThrow(
    `Invalid setting ${name}:`,
  );
});
