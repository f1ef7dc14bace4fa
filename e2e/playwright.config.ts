import { defineConfig } from '@playwright/test';

const LONG = ['firstVisit.e2e.ts', 'screens.e2e.ts'];

export default defineConfig({
  projects: [
    // Started first, so that the run does not end with one worker busy.
    { name: 'long', testMatch: LONG },
    { name: 'rest', testMatch: '*.e2e.ts', testIgnore: LONG },
  ],
  globalSetup: './support/globalSetup.ts',
  fullyParallel: true,
  // Battles mostly wait on real clocks, so more workers than cores still pays.
  workers: 4,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
