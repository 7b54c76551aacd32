import type { Dependencies } from '../dependencies.js';
import { failHold } from '../modules/transactions/holdService.js';
import { listExpiredHolds } from '../modules/transactions/queueRepository.js';
import { processBatch } from './scheduler.js';

export async function expireHolds(dependencies: Dependencies): Promise<void> {
  const holds = await listExpiredHolds(
    dependencies.pool,
    dependencies.clock.now()
  );
  await processBatch(dependencies, holds, ({ id }) =>
    failHold(dependencies, id, 'REVIEW_EXPIRED')
  );
}
