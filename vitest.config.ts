import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contracts,backend,dev}/test/**/*.test.ts'],
    globalSetup: 'backend/test/support/globalSetup.ts',
    // Each worker runs a backend, and more of them would exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
