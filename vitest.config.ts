import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,tests}/**/*.test.ts'],
    globalSetup: 'tests/support/globalSetup.ts',
    // The default leaves one core free, but these tests mostly wait for other processes.
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 30_000, interval: 25 } },
  },
});
