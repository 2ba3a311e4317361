/* eslint-env browser */
import {cpSync} from 'node:fs';
import path from 'node:path';
import createWebpackConfig from '../../webpack.config';
import {findFreeUrl} from '../standIns/loopback';
import {getBody} from '../support/apiClient';
import {uploadPhoto} from '../support/photoActions';
import {deployRelease, type ReleaseServer} from '../support/release';
import {createTemporaryDirectory} from '../support/server';
import {buildDailyHours, createTurf} from '../support/serverActions';
import {payAtCheckout} from './support/booking';
import {pressButton} from './support/buttons';
import {test as base, expect} from './support/fixtures';
import {runWebpack} from './support/runWebpack';
import {signUp} from './support/signIn';

const test = base.extend<{server: ReleaseServer}>({
  server: async ({}, provide) => {
    const releaseDirectory = createTemporaryDirectory();
    cpSync('dist', releaseDirectory, {recursive: true});
    const release = await deployRelease(releaseDirectory);
    const url = await findFreeUrl();
    await provide(
      await release.startServer({PUBLIC_URL: url, PORT: new URL(url).port}),
    );
    await release.close();
  },
});

test('a new player books and pays through the release build, within its content security policy', async ({
  server,
  owner,
  openApp,
}) => {
  const turf = await createTurf(owner, {
    openingHours: buildDailyHours('00:00', '00:00'),
  });
  await getBody(uploadPhoto(owner, turf));
  const page = await openApp();
  // Chromium does not log a violation that the script catches. `openApp` fails on any console error.
  await page.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', event =>
      console.error(
        `${event.violatedDirective} blocked ${event.blockedURI} in ${event.sourceFile}:${event.lineNumber}:${event.columnNumber}`,
      ),
    ),
  );

  const response = await page.goto(server.url);
  expect(response?.headers()['content-security-policy']).toContain(
    "script-src 'self';",
  );
  await signUp(page, server);
  // The last time offered, because the first can start during the test.
  await page
    .getByRole('button', {name: `free at ${turf.name}`})
    .last()
    .click();
  await pressButton(page, 'Book');
  await payAtCheckout(page, '₹1,200');

  await expect(page.getByText('You’re booked')).toBeVisible();
  expect(await getBody(owner.get('/owner/payouts'))).toMatchObject({
    upcoming: 120_000,
  });
});

test('the web bundle contains no module from dev/, test/, bench/ or server/', async () => {
  const {compilation} = await runWebpack(
    createWebpackConfig({}, {mode: 'production'}),
  );
  const modulePaths = [...compilation.modules].map(module =>
    path.relative('.', module.nameForCondition() ?? '.'),
  );

  expect(modulePaths).toContain('App.tsx');
  expect(
    modulePaths.filter(modulePath =>
      /^(dev|test|bench|server)\b/.test(modulePath),
    ),
  ).toEqual([]);
});
