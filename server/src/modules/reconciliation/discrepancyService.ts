import { generateId } from '../../crypto.js';
import type { Queryable } from '../../db/queries.js';
import { catchRefusal } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { parseRequiredText } from '../../text/freeText.js';
import { getJapanDayRange } from '../../time.js';
import type { Transaction } from '../../types/transaction.js';
import { correctResult } from '../transactions/correction.js';
import { getTransaction } from '../transactions/repository.js';
import { runWithUserLock } from '../users/service.js';
import {
  closeDiscrepancy,
  findDiscrepancy,
  upsertDiscrepancy,
  type Discrepancy,
  type Finding,
} from './discrepancyRepository.js';

const MAX_NOTE_LENGTH = 500;

export function recordDiscrepancy(
  { pool, clock }: Dependencies,
  finding: Finding
): Promise<void> {
  return upsertDiscrepancy(pool, {
    ...finding,
    id: generateId(),
    createdAt: clock.now(),
  });
}

export async function getDiscrepancy(
  database: Queryable,
  discrepancyId: string
): Promise<Discrepancy> {
  const discrepancy = await findDiscrepancy(database, discrepancyId);
  if (!discrepancy) {
    throw createNotFoundError('Discrepancy', discrepancyId);
  }
  return discrepancy;
}

/** The other kinds have no transaction, or differ in an amount, which is never changed. */
export function isAdoptable({ kind }: Discrepancy): boolean {
  return kind === 'outcomeMismatch' || kind === 'missingEntry';
}

/** Changes no transaction. Returns false unless the discrepancy was open. */
export async function resolveDiscrepancy(
  { pool, clock }: Dependencies,
  { id }: Discrepancy,
  typedNote: string
): Promise<boolean> {
  const note = parseRequiredText(typedNote, 'note', MAX_NOTE_LENGTH);
  return closeDiscrepancy(pool, {
    id,
    status: 'resolved',
    note,
    resolvedAt: clock.now(),
  });
}

/** Approximates when the network moved the money: at its webhook, or on its statement's day. */
function estimateOutcomeTime(
  { statementDate, createdAt: reportedAt }: Discrepancy,
  { createdAt }: Transaction
): Date {
  if (!statementDate) {
    return reportedAt;
  }
  const { start } = getJapanDayRange(statementDate);
  return createdAt > start ? createdAt : start;
}

/**
 * Gives the transaction the network's outcome, and sends nothing. Returns false, and changes
 * nothing, if the discrepancy is closed or the outcome conflicts with another transaction.
 */
export async function adoptNetworkOutcome(
  dependencies: Dependencies,
  discrepancy: Discrepancy,
  typedNote: string
): Promise<boolean> {
  const { id, reference } = discrepancy;
  const note = parseRequiredText(typedNote, 'note', MAX_NOTE_LENGTH);
  if (!isAdoptable(discrepancy)) {
    return false;
  }
  const transaction = await getTransaction(dependencies.pool, reference);
  const result = await runWithUserLock(
    dependencies,
    transaction.userId,
    (connection, user) =>
      catchRefusal(connection, async () => {
        const resolvedAt = dependencies.clock.now();
        const isClosed = await closeDiscrepancy(connection, {
          id,
          status: 'adopted',
          note,
          resolvedAt,
        });
        if (isClosed) {
          // A return may have replaced the outcome since `discrepancy` was read.
          const { networkOutcome } = await getDiscrepancy(connection, id);
          await correctResult(dependencies, connection, user, {
            transactionId: reference,
            outcome: networkOutcome,
            outcomeTime: estimateOutcomeTime(discrepancy, transaction),
          });
        }
        return isClosed;
      })
  );
  return result === true;
}
