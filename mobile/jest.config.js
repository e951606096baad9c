const { availableParallelism } = require('node:os');

// The phone's zone in every test, and the zone of the walks that the factories create.
process.env.TZ = 'Europe/Stockholm';

const ESM_PACKAGES = 'uuid|@gorhom';

function createProject(platform) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  // Jest accepts watchPlugins at the top level only.
  delete preset.watchPlugins;
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns: [packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`), ...otherPatterns],
    // Selects the Node builds of axios and socket.io-client, which can reach a real backend.
    testEnvironmentOptions: { customExportConditions: ['node', 'require'] },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  // Each worker runs a backend, and more of them would exceed PostgreSQL's default of 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  // Jest retains the modules of every finished test file, so a worker is restarted when it has grown.
  workerIdleMemoryLimit: '1200MB',
};
