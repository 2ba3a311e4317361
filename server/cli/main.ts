import {existsSync} from 'node:fs';
import {CommanderError} from 'commander';
import {getDataPaths} from '../dataDirectory';
import {openDatabase} from '../db/database';
import {dataSettingsSchema, parseSettings} from '../settings';
import type {AdminAction} from './action';
import {sanitiseLine} from './output';
import {createAdminProgram} from './program';

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

async function runAction(action: AdminAction): Promise<void> {
  const dataDirectory = parseSettings(dataSettingsSchema, process.env).DATA_DIR;
  const {databaseFile} = getDataPaths(dataDirectory);
  if (!existsSync(databaseFile)) {
    throw new Error(`Database ${databaseFile} does not exist; check DATA_DIR`);
  }
  const db = openDatabase(databaseFile);
  try {
    const lines = await action({db, clock: Date, dataDirectory});
    console.log(lines.map(sanitiseLine).join('\n'));
  } finally {
    db.connection.close();
  }
}

createAdminProgram(runAction)
  .parseAsync()
  .catch((error: Error) => {
    if (error instanceof CommanderError) {
      process.exitCode = error.exitCode === 0 ? 0 : USAGE_EXIT_CODE;
    } else {
      console.error(sanitiseLine(`error: ${error.message}`));
      process.exitCode = FAILURE_EXIT_CODE;
    }
  });
