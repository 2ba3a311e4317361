import {defineConfig} from '@playwright/test';
import config from '../../playwright.config';

export default defineConfig({
  ...config,
  testDir: '.',
  outputDir: '../../.cache/screenshot-results',
  globalSetup: require.resolve('./support/startDemoServer'),
  globalTeardown: require.resolve('./support/composeStrips'),
  timeout: 180_000,
  // Reanimated skips its animations, so a state is final as soon as it is laid out.
  use: {...config.use, contextOptions: {reducedMotion: 'reduce'}},
});
