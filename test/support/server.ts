import {once} from 'node:events';
import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import express, {Router} from 'express';
import pino from 'pino';
import {createApp} from '../../server/app';
import {createTokenCodec} from '../../server/auth/tokens';
import type {RateLimits, ServerContext} from '../../server/context';
import {getDataPaths} from '../../server/dataDirectory';
import {openDatabase} from '../../server/db/database';
import {createServer} from '../../server/server';
import {createHttpGateway} from '../../server/vendors/httpGateway';
import {createHttpSmsSender} from '../../server/vendors/httpSms';
import {createWriter} from '../../server/writer/writer';
import {createApiClient} from './apiClient';
import {DEFAULT_NOW, createMovableClock} from './clock';
import {
  startVendors,
  TOKEN_SECRET,
  VENDOR_KEY,
  WEBHOOK_SECRET,
} from './vendors';

const UNLIMITED = Number.MAX_SAFE_INTEGER;

export interface TestServerOptions {
  now?: number;
  /** Freezes the clock and runs jobs only through `runJobs`. */
  isManual?: boolean;
  /** Keeps the database on disk here instead of in memory. `close` deletes the directory. */
  dataDirectory?: string;
  webDirectory?: string;
  rateLimits?: Partial<RateLimits>;
}

export function createTemporaryDirectory() {
  return mkdtempSync(path.join(tmpdir(), 'pitchlight-'));
}

/** The in-memory server: the real app and HTTP adapters on SQLite `:memory:`, with stand-in vendors. */
export async function startTestServer({
  now = DEFAULT_NOW,
  isManual = false,
  dataDirectory,
  webDirectory,
  rateLimits,
}: TestServerOptions = {}) {
  const {smsRelay, gateway, close: closeVendors} = await startVendors();
  const directory = dataDirectory ?? createTemporaryDirectory();
  const {databaseFile, photoDirectory} = getDataPaths(directory);
  mkdirSync(photoDirectory, {recursive: true});
  const clock = createMovableClock(now, !isManual);
  const logLines: string[] = [];
  const context: ServerContext = {
    db: openDatabase(dataDirectory ? databaseFile : ':memory:'),
    clock,
    sms: createHttpSmsSender({url: smsRelay.url, key: VENDOR_KEY}),
    gateway: createHttpGateway({
      url: gateway.url,
      key: VENDOR_KEY,
      webhookSecret: WEBHOOK_SECRET,
    }),
    logger: pino({}, {write: line => logLines.push(line)}),
    // Assigned below, once the port is known.
    publicUrl: '',
    tokenCodec: createTokenCodec(TOKEN_SECRET),
    trustProxy: 0,
    supportEmail: 'support@pitchlight.example',
    photoDirectory,
    webDirectory: webDirectory ?? path.join(photoDirectory, 'no-web-build'),
    rateLimits: {
      requestsPerUserPerMinute: UNLIMITED,
      requestsPerAddressPerMinute: UNLIMITED,
      otpsPerAddressPerHour: UNLIMITED,
      otpsPerHour: UNLIMITED,
      ...rateLimits,
    },
  };

  const frontRouter = Router();
  const writer = createWriter(context);
  const server = createServer(
    context,
    writer,
    express()
      .disable('x-powered-by')
      .use(frontRouter, createApp(context, writer)),
  );
  await once(server.httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.httpServer.address() as AddressInfo).port}`;
  context.publicUrl = url;
  gateway.setWebhookUrl(`${url}/webhooks/payments`);
  if (!isManual) {
    server.jobRunner.start();
  }

  return {
    url,
    context,
    db: context.db,
    clock,
    gateway,
    smsRelay,
    logLines,
    /** Middleware added to this router runs before the app, to add dev routes or inject faults. */
    frontRouter,
    anonymous: createApiClient(url),
    runJobs: server.jobRunner.runDueJobs,
    async close() {
      const closePromise = server.close();
      server.httpServer.closeAllConnections();
      await Promise.all([closePromise, closeVendors()]);
      rmSync(directory, {recursive: true, force: true});
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
