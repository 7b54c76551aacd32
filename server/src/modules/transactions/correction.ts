import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import type { Outcome } from '../../types/gateway.js';
import type { User } from '../../types/user.js';
import { insertEvent } from '../events/repository.js';
import { enqueueSms } from '../sms/service.js';
import { getHandler } from './handler.js';
import { getResultFields, publishResult } from './outcomes.js';
import { getTransaction } from './repository.js';
import { changeStatus } from './status.js';

const CAUSES = {
  accepted: 'acceptanceAdopted',
  returned: 'returnAdopted',
  refused: 'refusalAdopted',
} as const;

interface Correction {
  transactionId: string;
  outcome: Outcome;
  /** When the network moved the money, which decides its day in totals and exports. */
  outcomeTime: Date;
}

/** Replaces a final result with the opposite one, and notifies the user. A conflict throws an `ApiError`. */
export async function correctResult(
  dependencies: Dependencies,
  connection: Connection,
  lockedUser: User,
  { transactionId, outcome, outcomeTime }: Correction
): Promise<void> {
  const now = dependencies.clock.now();
  const stored = await getTransaction(connection, transactionId);
  const corrected =
    outcome.status !== 'processing' &&
    (await changeStatus(
      connection,
      stored,
      CAUSES[outcome.status],
      getResultFields(stored, outcome, outcomeTime)
    ));
  if (!corrected) {
    throw new ApiError(
      'INVALID_REQUEST',
      `The outcome "${outcome.status}" cannot replace the status "${stored.status}"`
    );
  }
  const handler = getHandler(dependencies.transactionHandlers, corrected);
  await handler.applyCorrection?.(connection, corrected);
  await publishResult(dependencies, connection, corrected, lockedUser);
  // A failed refund has no result event, but this one was announced as completed.
  if (corrected.details.type === 'refund' && corrected.status === 'failed') {
    await insertEvent(connection, {
      userId: lockedUser.id,
      type: 'refundReversed',
      transactionId: corrected.details.paymentId,
      createdAt: now,
    });
  }
  await enqueueSms(connection, lockedUser, 'resultCorrected', now);
}
