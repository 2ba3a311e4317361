import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import pino from 'pino';
import {createContext} from './createContext';
import {getGazetteer} from './places/gazetteer';
import {createServer} from './server';
import {parseSettings, serverSettingsSchema} from './settings';
import {startWriterThread} from './writer/writerThread';

const LOG_BUFFER_BYTES = 8192;
const LOG_FLUSH_INTERVAL_MS = 200;
const STARTUP_JOBS_TIMEOUT_MS = 2000;
const SHUTDOWN_TIMEOUT_MS = 15_000;

async function runServer(): Promise<void> {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const logDestination = pino.destination({
    sync: false,
    minLength: LOG_BUFFER_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  });
  const context = createContext(settings, logDestination);
  context.db.connection.pragma('query_only = ON');
  const writer = startWriterThread(settings, logDestination);
  const {httpServer, jobRunner, close} = createServer(context, writer);
  // Built now, so that no request waits for it.
  getGazetteer();

  // A vendor that hangs must not keep the server from listening.
  await Promise.race([
    jobRunner.runDueJobs(),
    sleep(STARTUP_JOBS_TIMEOUT_MS, undefined, {ref: false}),
  ]);
  jobRunner.start();
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  context.logger.info({address: httpServer.address()}, 'Server is listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  context.logger.info('Server is shutting down');
  setTimeout(
    () => httpServer.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  ).unref();
  await close();
  await writer.close();
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
