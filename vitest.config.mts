import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '~': import.meta.dirname } },
  test: {
    include: ['functions/src/**/*.test.ts', 'tests/server/**/*.test.ts'],
    // The Functions emulator starts a worker process on each function's first call.
    testTimeout: 90_000,
    hookTimeout: 90_000,
    // Tests create their own users, so files can run in parallel against one emulator suite.
    maxWorkers: 2,
    unstubEnvs: true,
  },
});
