import { defineConfig } from '@playwright/test';

export default defineConfig({
  testMatch: '*.e2e.ts',
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  // Battles mostly wait on real clocks, so more workers than cores still pays.
  workers: 3,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
