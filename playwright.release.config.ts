import {defineConfig} from '@playwright/test';
import config from './playwright.config';

export default defineConfig({
  ...config,
  testMatch: config.testIgnore,
  testIgnore: undefined,
  globalSetup: undefined,
  // One test copies dist/ and the other rewrites it.
  workers: 1,
});
