import { runInTransaction } from '../db/transaction.js';
import type { Dependencies } from '../dependencies.js';
import {
  lockUncheckedLinks,
  markLinkChecked,
} from '../modules/accountLinks/repository.js';
import { refreshLink } from '../modules/accountLinks/resultService.js';
import { addMilliseconds, SECOND_MS } from '../time.js';
import { processBatch } from './scheduler.js';

const CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Completes or expires the links whose app never returned from the bank's page. */
export async function refreshPendingLinks(
  dependencies: Dependencies
): Promise<void> {
  const now = dependencies.clock.now();
  const claimedLinks = await runInTransaction(
    dependencies.pool,
    async (connection) => {
      const links = await lockUncheckedLinks(
        connection,
        addMilliseconds(now, -CHECK_INTERVAL_MS)
      );
      for (const link of links) {
        await markLinkChecked(connection, link.id, now);
      }
      return links;
    }
  );
  await processBatch(dependencies, claimedLinks, (link) =>
    refreshLink(dependencies, link)
  );
}
