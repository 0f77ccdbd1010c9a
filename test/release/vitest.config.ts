import { defineConfig } from 'vitest/config';

// These checks bundle the apps and compile SQLCipher, so the suffix keeps them out of `npm test`.
export default defineConfig({
  test: {
    testTimeout: 900_000,
    hookTimeout: 900_000,
    projects: [
      { extends: true, test: { name: 'release', include: ['test/release/*.check.ts'] } },
      {
        extends: true,
        test: {
          name: 'sqlcipher',
          isolate: false,
          globalSetup: 'test/release/sqlcipher/compileAddon.ts',
          include: [
            'test/release/sqlcipher/*.check.ts',
            'test/fixtures/storedFormats.test.ts',
            'mobile/src/repositories/*.test.ts',
            'mobile/src/sync/{baseMapDownloader,incidentPull}.test.ts',
            'mobile/src/usecases/{capture,loadMapClusters,matchPhotoBatch,streets}.test.ts',
          ],
        },
      },
    ],
  },
});
