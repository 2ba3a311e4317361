import {startGateway} from '../standIns/gateway';
import {startSmsRelay} from '../standIns/sms';

export const VENDOR_KEY = 'test-vendor-key';
export const WEBHOOK_SECRET = 'test-webhook-secret';
export const TOKEN_SECRET = 'test-token-secret-of-at-least-32-characters';

/** Starts the gateway and SMS stand-ins. */
export async function startVendors() {
  const smsRelay = await startSmsRelay({key: VENDOR_KEY});
  const gateway = await startGateway({
    key: VENDOR_KEY,
    webhookSecret: WEBHOOK_SECRET,
  });
  return {
    smsRelay,
    gateway,
    close: () => Promise.all([smsRelay.close(), gateway.close()]),
  };
}

export type Vendors = Awaited<ReturnType<typeof startVendors>>;

/** Every required setting of a built server that uses `vendors`. */
export function buildServerSettings(
  {smsRelay, gateway}: Vendors,
  dataDirectory: string,
) {
  return {
    PORT: '0',
    PUBLIC_URL: 'https://pitchlight.example',
    DATA_DIR: dataDirectory,
    TOKEN_SECRET,
    SMS_URL: smsRelay.url,
    SMS_KEY: VENDOR_KEY,
    GATEWAY_URL: gateway.url,
    GATEWAY_KEY: VENDOR_KEY,
    GATEWAY_WEBHOOK_SECRET: WEBHOOK_SECRET,
  };
}
