import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import path from 'node:path';
import express from 'express';
import pino from 'pino';
import {createApp} from '../../server/app';
import type {Clock, ServerContext} from '../../server/context';
import {createContext} from '../../server/createContext';
import type {JobRunner} from '../../server/jobs/runner';
import {createServer} from '../../server/server';
import {parseSettings, serverSettingsSchema} from '../../server/settings';
import {createWriter} from '../../server/writer/writer';
import {startGateway, type Gateway} from '../../test/standIns/gateway';
import {
  startSmsRelay,
  type SmsMessage,
  type SmsRelay,
} from '../../test/standIns/sms';
import {createDevRouter} from './devRouter';

const WEB_DIRECTORY = path.resolve(__dirname, '../../.cache/web-dev');
const DEV_SECRET = 'dev-secret-for-a-server-on-loopback-only';

interface StackOptions {
  dataDirectory: string;
  port?: number;
  gatewayPort?: number;
  clock?: Clock;
  /** Server settings that differ from the defaults. */
  settings?: Record<string, string>;
  onSms?: (message: SmsMessage) => void;
}

interface Stack {
  url: string;
  context: ServerContext;
  gateway: Gateway;
  smsRelay: SmsRelay;
  jobRunner: JobRunner;
  close(): Promise<void>;
}

/** Starts the real server on loopback, with its HTTP adapters pointed at the stand-ins. */
export async function startStack({
  dataDirectory,
  port = 0,
  gatewayPort,
  clock = Date,
  settings,
  onSms,
}: StackOptions): Promise<Stack> {
  const smsRelay = await startSmsRelay({key: DEV_SECRET, onMessage: onSms});
  const gateway = await startGateway({
    key: DEV_SECRET,
    webhookSecret: DEV_SECRET,
    port: gatewayPort,
    stateFile: path.join(dataDirectory, 'gateway.json'),
  });
  const serverSettings = parseSettings(serverSettingsSchema, {
    PORT: String(port),
    // Replaced below, once the port is known.
    PUBLIC_URL: 'http://localhost',
    DATA_DIR: dataDirectory,
    TOKEN_SECRET: DEV_SECRET,
    SMS_URL: smsRelay.url,
    SMS_KEY: DEV_SECRET,
    GATEWAY_URL: gateway.url,
    GATEWAY_KEY: DEV_SECRET,
    GATEWAY_WEBHOOK_SECRET: DEV_SECRET,
    SUPPORT_EMAIL: 'support@pitchlight.example',
    ...settings,
  });
  const context = {
    ...createContext(serverSettings, process.stdout),
    clock,
    logger: pino({level: 'warn'}),
    webDirectory: WEB_DIRECTORY,
  };
  const writer = createWriter(context);
  const server = createServer(
    context,
    writer,
    express().use(createDevRouter(smsRelay), createApp(context, writer)),
  );
  await once(server.httpServer.listen(port, serverSettings.HOST), 'listening');

  const address = server.httpServer.address() as AddressInfo;
  const url = `http://${address.address}:${address.port}`;
  context.publicUrl = `http://localhost:${address.port}`;
  gateway.setWebhookUrl(`${url}/webhooks/payments`);
  return {
    url,
    context,
    gateway,
    smsRelay,
    jobRunner: server.jobRunner,
    async close() {
      await server.close();
      await Promise.all([gateway.close(), smsRelay.close()]);
    },
  };
}
