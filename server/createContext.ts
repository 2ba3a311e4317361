import {mkdirSync} from 'node:fs';
import path from 'node:path';
import pino, {type DestinationStream} from 'pino';
import {createTokenCodec} from './auth/tokens';
import type {ServerContext} from './context';
import {getDataPaths} from './dataDirectory';
import {openDatabase} from './db/database';
import type {ServerSettings} from './settings';
import {createHttpGateway} from './vendors/httpGateway';
import {createHttpSmsSender} from './vendors/httpSms';

/** Builds the real dependencies from `settings`. */
export function createContext(
  settings: ServerSettings,
  logDestination: DestinationStream,
): ServerContext {
  const {databaseFile, photoDirectory} = getDataPaths(settings.DATA_DIR);
  mkdirSync(photoDirectory, {recursive: true, mode: 0o700});
  return {
    db: openDatabase(databaseFile),
    clock: Date,
    sms: createHttpSmsSender({url: settings.SMS_URL, key: settings.SMS_KEY}),
    gateway: createHttpGateway({
      url: settings.GATEWAY_URL,
      key: settings.GATEWAY_KEY,
      webhookSecret: settings.GATEWAY_WEBHOOK_SECRET,
    }),
    logger: pino({base: undefined}, logDestination),
    publicUrl: settings.PUBLIC_URL,
    tokenCodec: createTokenCodec(settings.TOKEN_SECRET),
    trustProxy: settings.TRUST_PROXY,
    supportEmail:
      settings.SUPPORT_EMAIL ??
      `support@${new URL(settings.PUBLIC_URL).hostname}`,
    photoDirectory,
    webDirectory: path.join(__dirname, '../web'),
    rateLimits: {
      requestsPerUserPerMinute: settings.REQUESTS_PER_USER_PER_MINUTE,
      requestsPerAddressPerMinute: settings.REQUESTS_PER_ADDRESS_PER_MINUTE,
      otpsPerAddressPerHour: settings.OTPS_PER_ADDRESS_PER_HOUR,
      otpsPerHour: settings.OTPS_PER_HOUR,
    },
  };
}
