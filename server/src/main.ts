// Compiles each schema at its first use. It must precede every module that defines one.
import 'zod/compile';
import { PHONE_REDIRECT_URI } from '@aftermark/domain';
import { createLogger } from './createLogger';
import { DASHBOARD_BUILD_DIRECTORY } from './paths';
import { parseSettings } from './settings';
import { startServer } from './startServer';

const logger = createLogger('info');

try {
  const server = await startServer({
    settings: parseSettings(process.env),
    logger,
    redirectUris: [PHONE_REDIRECT_URI],
    dashboardDirectory: DASHBOARD_BUILD_DIRECTORY,
  });
  const stopSignal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ url: server.url }, 'Server started');
  logger.info({ signal: await stopSignal }, 'Server stopping');
  await server.close();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
