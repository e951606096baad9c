import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contracts,backend,dev}/test/**/*.test.ts'],
    globalSetup: 'backend/test/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
