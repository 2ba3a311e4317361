import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {createContext} from './createContext';
import {startCheckpointer} from './db/checkpointer';
import {getGazetteer} from './places/gazetteer';
import {createServer} from './server';
import {parseSettings, serverSettingsSchema} from './settings';

const STARTUP_JOBS_TIMEOUT_MS = 2000;
const SHUTDOWN_TIMEOUT_MS = 15_000;

async function runServer(): Promise<void> {
  const settings = parseSettings(serverSettingsSchema, process.env);
  const context = createContext(settings);
  const {httpServer, jobRunner, close} = createServer(context);
  const stopCheckpointer = startCheckpointer(context);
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
  await stopCheckpointer();
  await close();
}

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
