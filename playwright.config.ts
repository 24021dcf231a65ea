import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { lightLaunchOptions, phone } from './e2e/support/browser';

process.env.TZ = 'Europe/London';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...phone, launchOptions: lightLaunchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
