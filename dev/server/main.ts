// `npm run dev`. PORT and GATEWAY_PORT override the default ports, and 0 takes a free one.
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {TEST_LOGINS} from '../testLogins';
import {createDemoDataDirectory} from './dataDirectory';
import {startStack} from './stack';

const DATA_DIRECTORY = path.resolve(__dirname, '../../.data');
const DEFAULT_PORT = 4110;
const DEFAULT_GATEWAY_PORT = 4111;

/** Resolves after the first build. The watcher exits when this process does. */
async function startWebWatcher(): Promise<void> {
  const watcher = fork(path.join(__dirname, 'watchWeb.js'), {execArgv: []});
  watcher.on('message', ({hasErrors}: {hasErrors: boolean}) =>
    console.log(
      hasErrors ? 'Web build failed; waiting for a change' : 'Web app built',
    ),
  );
  watcher.on('exit', exitCode => {
    if (exitCode) {
      exitWithError(new Error(`webpack exited with code ${exitCode}`));
    }
  });
  await once(watcher, 'message');
}

function printInstructions(publicUrl: string): void {
  const {player, owner} = TEST_LOGINS;
  console.log(`
Pitchlight is running at ${publicUrl}/app/

  Player  ${player.phone}  ${player.name}
  Owner   ${owner.phone}  ${owner.name} (choose "Turf owner" in Profile)

Any other mobile number makes a new account. Sign-in codes appear here and in the app.
Ctrl-C stops everything. Delete .data to start again with fresh demo data.
`);
}

function exitWithError(error: NodeJS.ErrnoException): never {
  console.error(
    error.code === 'EADDRINUSE'
      ? `${error.message}\nStop the other process, or set PORT and GATEWAY_PORT.`
      : error,
  );
  process.exit(1);
}

async function runDevServer(): Promise<void> {
  console.log('Building the web app...');
  const firstWebBuild = startWebWatcher();
  if (!existsSync(DATA_DIRECTORY)) {
    console.log('Creating demo data (first start only)...');
    await createDemoDataDirectory(DATA_DIRECTORY);
    console.log('Demo data created');
  }

  const stack = await startStack({
    dataDirectory: DATA_DIRECTORY,
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    gatewayPort: Number(process.env.GATEWAY_PORT ?? DEFAULT_GATEWAY_PORT),
    onSms: ({to, text}) => console.log(`SMS to ${to}: ${text}`),
  });
  stack.jobRunner.start();
  void firstWebBuild.then(() => printInstructions(stack.context.publicUrl));

  // npm forwards Ctrl-C a second time, so the listeners stay in place until the stack has closed.
  await new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  await stack.close();
  process.exit(0);
}

runDevServer().catch(exitWithError);
