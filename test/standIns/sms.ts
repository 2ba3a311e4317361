import express from 'express';
import * as z from 'zod';
import {
  createVendorGuard,
  listenOnLoopback,
  type LoopbackServer,
  type VendorMode,
} from './loopback';

const messageSchema = z.object({to: z.e164(), text: z.string().min(1)});
export type SmsMessage = z.output<typeof messageSchema>;

interface SmsRelayOptions {
  key: string;
  port?: number;
  onMessage?: (message: SmsMessage) => void;
}

export interface SmsRelay extends LoopbackServer {
  /** Accepted messages, oldest first. */
  messages: SmsMessage[];
  setMode(mode: VendorMode): void;
}

/** Starts a loopback server for the SMS protocol that records messages instead of sending them. */
export async function startSmsRelay({
  key,
  port,
  onMessage,
}: SmsRelayOptions): Promise<SmsRelay> {
  const messages: SmsMessage[] = [];
  let mode: VendorMode = 'ok';

  const app = express();
  app.use(
    createVendorGuard(key, () => mode),
    express.json(),
  );
  app.post('/', (request, response) => {
    const {data: message, error} = messageSchema.safeParse(request.body);
    if (error) {
      response.status(400).json({error: z.prettifyError(error)});
      return;
    }
    messages.push(message);
    onMessage?.(message);
    response.status(202).json({});
  });

  return {
    ...(await listenOnLoopback(app, port)),
    messages,
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
