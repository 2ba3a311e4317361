import {defineConfig} from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_CHROMIUM_FEATURES = [
  // Each of these starts a renderer process for every browser context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // The switch replaces Playwright's own list, so the entries that matter here are repeated.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium(): string {
  const executablePath = CHROMIUM_COMMANDS.map(command =>
    which.sync(command, {nothrow: true}),
  ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Browser tests need one of these on PATH: ${CHROMIUM_COMMANDS.join(', ')}`,
    );
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'test/e2e',
  // It needs the production build, so `npm run test:release` runs it.
  testIgnore: 'release.spec.ts',
  globalSetup: require.resolve('./test/e2e/support/buildWebApp'),
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-IN',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
});
