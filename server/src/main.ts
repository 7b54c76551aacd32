import { runCommand } from './command.js';
import { assertUrlsUseHttps, parseConfig } from './config.js';
import { assertMigrated } from './db/migrations.js';
import type { Dependencies } from './dependencies.js';
import {
  closeDependencies,
  createDependencies,
  startServer,
} from './server.js';
import { SECOND_MS, systemClock } from './time.js';

/** The listeners stay, because npm forwards a signal that the process may also receive directly. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

/** Bounds the wait for a stalled client. The timeout covers a request with two gateway calls. */
function startShutdownTimeout({ config, logger }: Dependencies): void {
  const timeoutMs = 2 * config.GATEWAY_TIMEOUT_MS + 5 * SECOND_MS;
  setTimeout(() => {
    logger.error({ timeoutMs }, 'Shutdown timed out');
    process.exit(1);
  }, timeoutMs).unref();
}

await runCommand(async () => {
  const config = parseConfig(process.env);
  assertUrlsUseHttps(config);
  await assertMigrated(config);
  const dependencies = createDependencies(config, systemClock);
  const { logger } = dependencies;
  const stopSignal = waitForStopSignal();
  const server = await startServer(dependencies);
  logger.info(
    { apiUrl: server.apiUrl, consoleUrl: server.consoleUrl },
    'Server started'
  );

  const signal = await stopSignal;
  logger.info({ signal }, 'Server stopping');
  startShutdownTimeout(dependencies);
  await server.stop();
  await closeDependencies(dependencies);
  logger.info('Server stopped');
});
