import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,backend,cli,bench}/**/*.test.ts'],
    setupFiles: [
      './scripts/seedProperties.ts',
      './scripts/yieldBetweenTests.ts',
    ],
    // Native Valhalla actors must not outlive a worker thread.
    pool: 'forks',
    testTimeout: 120_000,
    hookTimeout: 240_000,
  },
});
