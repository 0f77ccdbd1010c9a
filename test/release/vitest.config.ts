import { defineConfig } from 'vitest/config';

// These checks bundle the apps, so the suffix keeps them out of `npm test`.
export default defineConfig({
  test: {
    include: ['test/release/*.check.ts'],
    testTimeout: 900_000,
    hookTimeout: 900_000,
  },
});
