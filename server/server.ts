import type http from 'node:http';
import {createApp} from './app';
import type {ServerContext} from './context';
import {createHttpServer} from './http/httpServer';
import {
  combineJobRunners,
  createJobRunner,
  type JobRunner,
} from './jobs/runner';
import {createBroadcastJob} from './live/broadcast';
import {createSocketServer} from './live/socketServer';
import {loadAvailabilityIndex} from './turfIndex/availabilityIndex';
import {INDEX_REFRESH_JOB} from './turfIndex/refreshJob';
import type {Writer} from './writer/writer';

const IDLE_CLOSE_INTERVAL_MS = 20;

interface PitchlightServer {
  httpServer: http.Server;
  jobRunner: JobRunner;
  /** Finishes the requests and job steps in progress, then closes the database. */
  close(): Promise<void>;
}

/** The caller makes `httpServer` listen and starts `jobRunner`. */
export function createServer(
  context: ServerContext,
  writer: Writer,
  app = createApp(context, writer),
): PitchlightServer {
  loadAvailabilityIndex(context);
  const httpServer = createHttpServer(app);
  const socketServer = createSocketServer(context, httpServer);
  const broadcastJob = createBroadcastJob(context.db, socketServer);
  const jobRunner = combineJobRunners([
    writer.jobRunner,
    createJobRunner(
      context,
      [broadcastJob, INDEX_REFRESH_JOB],
      writer.onCommit,
    ),
  ]);

  async function close(): Promise<void> {
    // A keep-alive connection that is busy now would otherwise stay open after its response.
    const idleTimer = setInterval(
      () => httpServer.closeIdleConnections(),
      IDLE_CLOSE_INTERVAL_MS,
    );
    httpServer.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    await Promise.all([socketServer.close(), jobRunner.stop()]);
    clearInterval(idleTimer);
    context.db.connection.close();
  }

  return {httpServer, jobRunner, close};
}
