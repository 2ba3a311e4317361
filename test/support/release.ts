// The built server, run as a host runs it: outside the checkout, in its own process.
import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdirSync, rmSync, symlinkSync} from 'node:fs';
import path from 'node:path';
import serverPackage from '../../server/package.json';
import {buildServerSettings, startVendors} from './vendors';
import {waitUntil} from './waitUntil';

type Settings = Record<string, string | undefined>;

/** Takes the place of `npm install`: only the server's own dependencies resolve from `releaseDirectory`. */
function linkServerDependencies(releaseDirectory: string) {
  for (const name of Object.keys(serverPackage.dependencies)) {
    const target = ['server/node_modules', 'node_modules']
      .map(directory => path.resolve(directory, name))
      .find(existsSync);
    const link = path.join(releaseDirectory, 'node_modules', name);
    mkdirSync(path.dirname(link), {recursive: true});
    symlinkSync(target!, link, 'junction');
  }
}

export async function waitForServerUrl(readLog: () => string) {
  const port = await waitUntil(
    'the server listens',
    () => /"port":(\d+)\D/.exec(readLog())?.[1],
  );
  return `http://127.0.0.1:${port}`;
}

function spawnServer(releaseDirectory: string, settings: Settings) {
  const child = spawn(process.execPath, ['server/main.js'], {
    cwd: releaseDirectory,
    env: settings,
  });
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => ({exitCode, output}));
  return {
    exit,
    getOutput: () => output,
    waitForUrl: () =>
      waitForServerUrl(() => {
        if (child.exitCode !== null) {
          throw new Error(
            `The server exited with code ${child.exitCode}: ${output}`,
          );
        }
        return output;
      }),
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return exit;
    },
  };
}

/** `releaseDirectory` holds a build. `close` stops every process and deletes the directory. */
export async function deployRelease(releaseDirectory: string) {
  linkServerDependencies(releaseDirectory);
  const vendors = await startVendors();
  const {gateway, smsRelay} = vendors;
  const settings = buildServerSettings(
    vendors,
    path.join(releaseDirectory, 'data'),
  );
  const processes: ReturnType<typeof spawnServer>[] = [];
  let isClosed = false;

  function spawnProcess(overrides: Settings = {}) {
    assert.ok(!isClosed, 'The release is closed');
    const serverProcess = spawnServer(releaseDirectory, {
      ...settings,
      ...overrides,
    });
    processes.push(serverProcess);
    return serverProcess;
  }

  return {
    settings,
    gateway,
    smsRelay,
    spawnProcess,
    /** Resolves once the server listens. It then receives the gateway's webhooks. */
    async startServer(overrides: Settings = {}) {
      const serverProcess = spawnProcess(overrides);
      const url = await serverProcess.waitForUrl();
      gateway.setWebhookUrl(`${url}/webhooks/payments`);
      return {...serverProcess, url, gateway, smsRelay, clock: Date};
    },
    getOutput: () => processes.map(({getOutput}) => getOutput()).join(''),
    async close() {
      isClosed = true;
      await Promise.all(processes.map(({kill}) => kill('SIGKILL')));
      await vendors.close();
      rmSync(releaseDirectory, {recursive: true, force: true});
    },
  };
}

export type Release = Awaited<ReturnType<typeof deployRelease>>;
export type ReleaseServer = Awaited<ReturnType<Release['startServer']>>;
