// Writes dist/server, and a dist/package.json that lists only the server's dependencies.
import {cpSync, rmSync, writeFileSync} from 'node:fs';
import {basename} from 'node:path';
import {buildSync} from 'esbuild';
import rootPackage from '../package.json';
import serverPackage from '../server/package.json';

const OUTPUT_DIRECTORY = 'dist/server';

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
buildSync({
  entryPoints: {main: 'server/main.ts', admin: 'server/cli/main.ts'},
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  tsconfig: 'tsconfig.node.json',
});

// Source files read these directories relative to __dirname, which is OUTPUT_DIRECTORY in the bundle.
for (const directory of ['db/migrations', 'pages/templates', 'pages/assets']) {
  cpSync(`server/${directory}`, `${OUTPUT_DIRECTORY}/${basename(directory)}`, {
    recursive: true,
  });
}

const distPackage = {
  ...serverPackage,
  scripts: {serve: 'node server/main.js', admin: 'node server/admin.js'},
  allowScripts: rootPackage.allowScripts,
};
writeFileSync('dist/package.json', JSON.stringify(distPackage, null, 2));
