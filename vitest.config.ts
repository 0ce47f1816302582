import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['bench/**/*.test.ts', '{core,server}/src/**/*.test.ts'],
    // Neither UTC nor London, so that a test which leans on the machine's zone fails.
    env: { TZ: 'Pacific/Auckland' },
    // Loading the server takes longer than most files' tests, so a worker loads it once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
