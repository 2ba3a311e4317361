import express, {type Express, type RequestHandler} from 'express';
import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

export interface LoopbackServer {
  url: string;
  close(): Promise<void>;
}

/** `fail` responds with 503 and `hang` never responds. Neither processes the request. */
export type VendorMode = 'ok' | 'fail' | 'hang';

/** Serves `app` on 127.0.0.1. Port 0 takes a free port. */
export async function listenOnLoopback(
  app: Express,
  port = 0,
): Promise<LoopbackServer> {
  const server = createServer(app).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** For a server whose `PUBLIC_URL` must name its port. */
export async function findFreeUrl(): Promise<string> {
  const {url, close} = await listenOnLoopback(express());
  await close();
  return url;
}

/** Checks the bearer `key`, then simulates the outage that `getMode` returns. */
export function createVendorGuard(
  key: string,
  getMode: () => string,
): RequestHandler {
  return (request, response, next) => {
    if (request.get('authorization') !== `Bearer ${key}`) {
      response.status(401).json({error: 'Invalid bearer key'});
    } else if (getMode() === 'fail') {
      response.status(503).json({error: 'Service unavailable'});
    } else if (getMode() !== 'hang') {
      next();
    }
  };
}
