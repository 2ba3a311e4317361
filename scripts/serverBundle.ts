import {cpSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';
import rootPackage from '../package.json';
import serverPackage from '../server/package.json';

/** Source files read these relative to `__dirname`, which is the output directory in the bundle. */
const ASSET_DIRECTORIES = ['db/migrations', 'pages/templates', 'pages/assets'];

/**
 * Writes `server/`, and a `package.json` that lists only the server's dependencies, into
 * `distDirectory`. Returns the paths of the bundled source files.
 */
export function buildServer(distDirectory: string): string[] {
  const outputDirectory = path.join(distDirectory, 'server');
  rmSync(outputDirectory, {recursive: true, force: true});
  const {metafile} = buildSync({
    entryPoints: {
      main: 'server/main.ts',
      admin: 'server/cli/main.ts',
      writerWorker: 'server/writer/writerWorker.ts',
      checkpointWorker: 'server/db/checkpointWorker.ts',
    },
    outdir: outputDirectory,
    bundle: true,
    metafile: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
    tsconfig: 'tsconfig.node.json',
  });
  for (const directory of ASSET_DIRECTORIES) {
    cpSync(
      `server/${directory}`,
      path.join(outputDirectory, path.basename(directory)),
      {recursive: true},
    );
  }
  const distPackage = {
    ...serverPackage,
    scripts: {serve: 'node server/main.js', admin: 'node server/admin.js'},
    allowScripts: rootPackage.allowScripts,
  };
  writeFileSync(
    path.join(distDirectory, 'package.json'),
    JSON.stringify(distPackage, null, 2),
  );
  return Object.keys(metafile.inputs);
}
