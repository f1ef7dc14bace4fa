import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,dev/server,e2e,benchmarks}/**/*.test.ts'],
    globalSetup: 'server/test/requireDatabase.ts',
    // With the test servers' small pools, this stays inside PostgreSQL's default 100 connections.
    maxWorkers: 3,
    // Battle tests spend their time waiting on real clocks, so those of a file all run at once.
    maxConcurrency: 30,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    coverage: {
      include: ['core/src/**/*.ts'],
      reporter: ['text-summary'],
      thresholds: { lines: 95, functions: 95, branches: 90 },
    },
  },
});
