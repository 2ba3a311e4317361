import {existsSync} from 'node:fs';
import {copyFile, mkdir, mkdtemp, readdir, rename, rm} from 'node:fs/promises';
import path from 'node:path';
import type {Command} from 'commander';
import {formatIst} from '../../../domain/rules/format';
import {getDataPaths} from '../../dataDirectory';
import type {ActionRunner, AdminContext} from '../action';

async function listFilenames(directory: string): Promise<string[]> {
  return existsSync(directory) ? readdir(directory) : [];
}

async function copyPhotos(source: string, target: string): Promise<void> {
  await mkdir(target);
  for (const filename of await listFilenames(source)) {
    try {
      await copyFile(path.join(source, filename), path.join(target, filename));
    } catch (error) {
      // An owner can delete a photo while the backup runs.
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') {
        throw error;
      }
    }
  }
}

/** Writes to a staging directory and renames it, so that an interrupted backup never looks complete. */
async function createBackup(
  {db, clock, dataDirectory}: AdminContext,
  directory = path.join(
    dataDirectory,
    'backups',
    formatIst(clock.now(), 'YYYY-MM-DD_HH-mm-ss'),
  ),
): Promise<string[]> {
  const outputDirectory = path.resolve(directory);
  if ((await listFilenames(outputDirectory)).length > 0) {
    throw new Error(`Backup directory ${outputDirectory} is not empty`);
  }
  await mkdir(path.dirname(outputDirectory), {recursive: true});
  const stagingDirectory = await mkdtemp(`${outputDirectory}.partial-`);
  const staging = getDataPaths(stagingDirectory);
  try {
    // Reads one snapshot. SQLite's backup API would restart at every write by the server.
    db.connection.prepare('VACUUM INTO ?').run(staging.databaseFile);
    // Second, because the server writes a photo's files before the row that names them.
    await copyPhotos(
      getDataPaths(dataDirectory).photoDirectory,
      staging.photoDirectory,
    );
    await rename(stagingDirectory, outputDirectory);
  } finally {
    await rm(stagingDirectory, {recursive: true, force: true});
  }
  return [`Backup written to ${outputDirectory}`];
}

export function addBackupCommand(
  program: Command,
  runAction: ActionRunner,
): void {
  program
    .command('backup')
    .description('copy the database and photos, while the server runs')
    .argument(
      '[directory]',
      'new or empty directory (default: DATA_DIR/backups/<time>)',
    )
    .action((directory?: string) =>
      runAction(context => createBackup(context, directory)),
    );
}
