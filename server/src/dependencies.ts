import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Pool } from './db/Pool.js';
import type { EventWatcher } from './EventWatcher.js';
import type { Gateways } from './gateways/index.js';
import type { KeyedQueue } from './KeyedQueue.js';
import type { RateLimiters } from './rateLimits.js';
import type { Clock } from './time.js';
import type { TransactionHandlers } from './types/transactionHandler.js';

/** The first parameter of every service function. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  pool: Pool;
  /** Keyed by user id. A user hashes one PIN, or waits for their lock on one connection, at a time. */
  userQueue: KeyedQueue;
  gateways: Gateways;
  rateLimiters: RateLimiters;
  eventWatcher: EventWatcher;
  transactionHandlers: TransactionHandlers;
}
