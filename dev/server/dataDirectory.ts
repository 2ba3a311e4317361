import {renameSync, rmSync} from 'node:fs';
import path from 'node:path';
import {createMovableClock} from '../../test/support/clock';
import {seedDemoData} from './demo/seedDemoData';
import {startStack} from './stack';

const STAGING_DIRECTORY = path.resolve(__dirname, '../../.cache/demo-data');

/** Seeds a staging directory and renames it, so that an interrupted run leaves no partial data. */
export async function createDemoDataDirectory(
  dataDirectory: string,
): Promise<void> {
  rmSync(STAGING_DIRECTORY, {recursive: true, force: true});
  const clock = createMovableClock(Date.now(), true);
  const stack = await startStack({
    dataDirectory: STAGING_DIRECTORY,
    clock,
    settings: {REQUESTS_PER_USER_PER_MINUTE: '100000'},
  });
  // Durability is not needed before the rename.
  stack.context.db.connection.pragma('synchronous = OFF');
  await seedDemoData({...stack, clock, runJobs: stack.jobRunner.runDueJobs});
  await stack.close();
  renameSync(STAGING_DIRECTORY, dataDirectory);
}
