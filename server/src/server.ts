import type { Logger } from 'pino';
import { createApp, transactionHandlers } from './app.js';
import type { Config } from './config.js';
import { createConsoleApp } from './console/app.js';
import { Pool } from './db/Pool.js';
import type { Dependencies } from './dependencies.js';
import { EventWatcher } from './EventWatcher.js';
import { createGateways } from './gateways/index.js';
import { MAX_REQUEST_AGE_MS } from './http/abortSignal.js';
import { startHttpListener } from './http/listener.js';
import { createMessageClasses } from './http/messageClasses.js';
import { JOBS } from './jobs/index.js';
import { startScheduler } from './jobs/scheduler.js';
import { KeyedQueue } from './KeyedQueue.js';
import { createLogger } from './logger.js';
import { createMetricsRegistry, measureRequests } from './metrics.js';
import { listLatestEventIds } from './modules/events/repository.js';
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
  const pool = new Pool(config);
  return {
    config,
    clock,
    logger,
    pool,
    userQueue: new KeyedQueue({
      concurrency: 1,
      maxWaitMs: MAX_REQUEST_AGE_MS,
    }),
    gateways: createGateways(config),
    rateLimiters: createRateLimiters(pool, config),
    eventWatcher: new EventWatcher(
      (userIds) => listLatestEventIds(pool, userIds),
      logger
    ),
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
