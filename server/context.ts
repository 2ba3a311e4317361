import type {Logger} from 'pino';
import type {TokenCodec} from './auth/tokens';
import type {Database} from './db/database';
import type {PaymentGateway} from './vendors/gateway';
import type {SmsSender} from './vendors/sms';

export interface Clock {
  now(): number;
}

/** What a service needs in order to read and write data. */
export interface DataContext {
  db: Database;
  clock: Clock;
}

export interface RateLimits {
  requestsPerUserPerMinute: number;
  requestsPerAddressPerMinute: number;
  otpsPerAddressPerHour: number;
  otpsPerHour: number;
}

/** Every dependency of the server. An entry point builds it. */
export interface ServerContext extends DataContext {
  sms: SmsSender;
  gateway: PaymentGateway;
  logger: Logger;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  tokenCodec: TokenCodec;
  trustProxy: number;
  supportEmail: string;
  photoDirectory: string;
  webDirectory: string;
  rateLimits: RateLimits;
}
