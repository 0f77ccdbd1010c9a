import path from 'node:path';
import { build, createServer } from 'vite';
import { migrateDatabase } from '../server/src/properties/rebuildDerivedData';
import { createPool } from '../server/src/database/pool';
import { startSmtpInbox } from '../test/support/server/smtpInbox';
import { createSamplePhotoSource } from './demo/samplePhotos';
import { seedDemo, type DemoSources } from './demo/seedDemo';
import { TEST_LOGINS, TEST_PASSWORD } from './demo/testLogins';
import { DEV_BASE_PATH } from './devPaths';
import { openDevStorage } from './devStorage';
import { startGateway } from './gateway';
import { createPanelRouter } from './panelRouter';
import { startDevServer } from './server';
import { createStandInRouter } from './standInRouter';
import { VITE_CONFIG_FILES } from './viteConfigFiles';

const DEFAULT_PORT = 3000;

function printUrls(url: string): void {
  console.log(`
Aftermark is running.

  Phone app and panel  ${url}${DEV_BASE_PATH}
  Dashboard            ${url}/dashboard/
  API                  ${url}

  Test logins          ${TEST_LOGINS.map(login => login.email).join(`\n${' '.repeat(23)}`)}
  Password             ${TEST_PASSWORD}
`);
}

async function main(): Promise<void> {
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const sources: DemoSources = {
    addressFile: process.env.DEV_ADDRESS_FILE || undefined,
    baseMapFiles: (process.env.DEV_BASE_MAP_FILES || undefined)?.split(path.delimiter),
    photoDirectory: process.env.DEV_PHOTO_DIRECTORY || undefined,
  };
  const gateway = await startGateway(port).catch((cause: Error) => {
    throw new Error(`Cannot listen on port ${port} (${cause.message}). Set PORT to a free port.`);
  });
  const storage = await openDevStorage(sources);
  const pool = createPool({ databaseUrl: storage.databaseUrl, size: 4 });
  await migrateDatabase(pool);

  const inbox = await startSmtpInbox();
  const dashboardDirectory = path.join(storage.directory, 'dashboard');
  await build({
    configFile: VITE_CONFIG_FILES.dashboard,
    logLevel: 'error',
    build: { outDir: dashboardDirectory, emptyOutDir: true, watch: {} },
  });
  const server = await startDevServer({
    storage,
    publicUrl: gateway.url,
    smtpUrl: inbox.url,
    dashboardDirectory,
  });

  const getSamplePhoto = await createSamplePhotoSource(sources.photoDirectory);
  if (!storage.isSeeded) {
    console.log('Creating the demo county...');
    await seedDemo({
      ...sources,
      pool,
      serverUrl: server.url,
      getSamplePhoto,
    });
    await storage.markSeeded();
  }

  const vite = await createServer({
    configFile: VITE_CONFIG_FILES.phone,
    logLevel: 'warn',
    appType: 'mpa',
    server: { middlewareMode: true, hmr: { server: gateway.httpServer } },
  });
  gateway.routeRequests(
    [createStandInRouter(getSamplePhoto), createPanelRouter(pool, inbox), vite.middlewares],
    server.url,
  );
  printUrls(gateway.url);
}

// Without this, Vite's `build` sets NODE_ENV to production for the whole process.
process.env.NODE_ENV = 'development';

await main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
