import type { Pool } from 'mysql2/promise';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Gateways } from './gateways/index.js';
import type { EventWatcher } from './modules/events/EventWatcher.js';
import type { TransactionHandlers } from './modules/transactions/handler.js';
import type { RateLimiters } from './rateLimits.js';
import type { Clock } from './time.js';

/** The first parameter of every service function. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  pool: Pool;
  gateways: Gateways;
  rateLimiters: RateLimiters;
  eventWatcher: EventWatcher;
  transactionHandlers: TransactionHandlers;
}
