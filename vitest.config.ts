import { defineConfig } from 'vitest/config';

// Jest runs the screen tests (*.test.tsx) and Playwright the browser tests (*.spec.ts).
export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
