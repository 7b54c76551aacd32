import { runInTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, getJapanDayRange, MINUTE_MS } from '../../time.js';
import type { Network } from '../../types/gateway.js';
import { CLOSING_DELAY_MS, compareStatement } from './comparison.js';
import {
  advanceCursor,
  claimStatement,
  getCursor,
  insertStatementDay,
} from './statementRepository.js';

/** After this long, another run takes over a statement whose reader failed or died. */
const CLAIM_DURATION_MS = 10 * MINUTE_MS;
const MAX_DAYS_PER_RUN = 31;

/** Returns false if the network's next day has not been closed, or another instance has claimed it. */
async function reconcileNextStatement(
  dependencies: Dependencies,
  network: Network
): Promise<boolean> {
  const { pool, clock, logger } = dependencies;
  const now = clock.now();
  const { nextDate } = await getCursor(pool, network);
  const statement = { network, date: nextDate };
  const closedAt = addMilliseconds(
    getJapanDayRange(nextDate).end,
    CLOSING_DELAY_MS
  );
  const claimedUntil = addMilliseconds(now, CLAIM_DURATION_MS);
  if (
    now < closedAt ||
    !(await claimStatement(pool, statement, { now, claimedUntil }))
  ) {
    return false;
  }
  const day = await compareStatement(dependencies, statement).catch(
    (error: unknown) =>
      logger.error({ error, ...statement }, 'Statement comparison failed')
  );
  if (!day) {
    return false;
  }
  await runInTransaction(pool, async (connection) => {
    await insertStatementDay(connection, day);
    await advanceCursor(connection, statement);
  });
  return true;
}

/** Compares each finished day of `network` that has not been compared, oldest first. */
export async function reconcileStatements(
  dependencies: Dependencies,
  network: Network
): Promise<void> {
  for (let dayCount = 0; dayCount < MAX_DAYS_PER_RUN; dayCount++) {
    if (!(await reconcileNextStatement(dependencies, network))) {
      return;
    }
  }
}
