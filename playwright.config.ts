import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getServiceUrl } from './dev/stack/config';
import { getLaunchOptions } from './test/support/chromium';
import { stackConfig } from './test/support/stack-config';
import './test/support/use-test-stack';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: path.join(stackConfig.directory, 'playwright'),
  fullyParallel: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL: getServiceUrl(stackConfig, 'web'),
    launchOptions: getLaunchOptions(),
    viewport: { width: 360, height: 780 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
  },
});
