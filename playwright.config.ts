import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/chromiumPhone';

export default defineConfig({
  testDir: 'tests/acceptance',
  globalSetup: './tests/acceptance/support/setup.ts',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: launchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
