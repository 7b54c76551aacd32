import type { Logger } from 'pino';
import { createApp, transactionHandlers } from './app.js';
import type { Config } from './config.js';
import { createConsoleApp } from './console/app.js';
import { createPool } from './db/pool.js';
import type { Dependencies } from './dependencies.js';
import { createGateways } from './gateways/index.js';
import { startHttpListener } from './http/listener.js';
import { createMessageClasses } from './http/messageClasses.js';
import { JOBS } from './jobs/index.js';
import { startScheduler } from './jobs/scheduler.js';
import { createLogger } from './logger.js';
import { createMetricsRegistry, measureRequests } from './metrics.js';
import { EventWatcher } from './modules/events/EventWatcher.js';
import { createRateLimiters } from './rateLimits.js';
import type { Clock } from './time.js';

export interface RunningServer {
  apiUrl: string;
  consoleUrl: string;
  /** Resolves when the requests and jobs in flight have finished. */
  stop(): Promise<void>;
}

export function createDependencies(
  config: Config,
  clock: Clock,
  logger: Logger = createLogger(config.LOG_LEVEL)
): Dependencies {
  const pool = createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE);
  return {
    config,
    clock,
    logger,
    pool,
    gateways: createGateways(config),
    rateLimiters: createRateLimiters(pool, config),
    eventWatcher: new EventWatcher(pool, logger),
    transactionHandlers,
  };
}

export async function closeDependencies({
  gateways,
  pool,
}: Dependencies): Promise<void> {
  await gateways.close();
  await pool.end();
}

export async function startServer(
  dependencies: Dependencies
): Promise<RunningServer> {
  const { config, eventWatcher } = dependencies;
  const metricsRegistry = createMetricsRegistry(dependencies);
  const app = createApp(dependencies);
  const api = await startHttpListener(
    measureRequests(metricsRegistry, app),
    config.HOST,
    config.PORT,
    createMessageClasses(app)
  );
  const operatorConsole = await startHttpListener(
    createConsoleApp(dependencies, metricsRegistry),
    config.CONSOLE_HOST,
    config.CONSOLE_PORT
  );
  const scheduler = startScheduler(dependencies, JOBS);

  return {
    apiUrl: api.url,
    consoleUrl: operatorConsole.url,
    async stop() {
      eventWatcher.close();
      await Promise.all([
        api.close(),
        operatorConsole.close(),
        scheduler.stop(),
      ]);
    },
  };
}
