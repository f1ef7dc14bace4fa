import { defineConfig } from 'vitest/config';

const project = (name, folders, options) => ({
  test: {
    name,
    include: [`${folders}/**/*.test.ts`],
    // Battle tests spend their time waiting on real clocks, so those of a file all run at once.
    maxConcurrency: 30,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    ...options,
  },
});

export default defineConfig({
  test: {
    projects: [
      // Each file has a server and database of its own, so a worker loads the modules just once.
      project('server', '{core,server,dev/server,benchmarks}', { isolate: false }),
      // These replace the phone's modules, which must not leak into other files.
      project('device', 'e2e', { isolate: true }),
    ],
    globalSetup: 'server/test/requireDatabase.ts',
    // With the test servers' small pools, this stays inside PostgreSQL's default 100 connections.
    maxWorkers: 3,
    coverage: {
      include: ['core/src/**/*.ts'],
      reporter: ['text-summary'],
      thresholds: { lines: 95, functions: 95, branches: 90 },
    },
  },
});
