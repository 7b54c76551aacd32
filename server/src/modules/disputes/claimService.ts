import { generateId } from '../../crypto.js';
import type { Queryable } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import { LIMITS } from '../../limits.js';
import {
  parseOptionalParagraphs,
  parseRequiredParagraphs,
} from '../../text/paragraphs.js';
import type { Schemas } from '../../types/api.js';
import type { Transaction } from '../../types/transaction.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithSessionUser } from '../auth/sessionService.js';
import { insertEvent } from '../events/repository.js';
import { enqueueSms } from '../sms/service.js';
import { listTransactionsByIds } from '../transactions/repository.js';
import { getUserTransaction } from '../transactions/service.js';
import { runWithUserLock } from '../users/service.js';
import {
  findClaim,
  findUnclosedClaim,
  insertClaim,
  insertClaimAnswer,
  listClaimAnswers,
  updateClaimStatus,
  type Claim,
  type ClaimAnswer,
} from './claimRepository.js';

const MAX_ANSWER_LENGTH = 1000;

export interface ClaimDetails extends Claim {
  transaction: Transaction;
  answers: ClaimAnswer[];
}

export interface ClaimReply {
  status: 'answered' | 'closed';
  /** As typed. It may be empty when an answered claim is closed. */
  answer: string;
}

export async function loadClaimDetails(
  database: Queryable,
  claims: Claim[]
): Promise<ClaimDetails[]> {
  const transactions = await listTransactionsByIds(
    database,
    claims.map(({ transactionId }) => transactionId)
  );
  const allAnswers = await listClaimAnswers(
    database,
    claims.map(({ id }) => id)
  );
  return claims.flatMap((claim) => {
    const transaction = transactions.find(
      ({ id }) => id === claim.transactionId
    );
    const answers = allAnswers.filter(({ claimId }) => claimId === claim.id);
    return transaction ? { ...claim, transaction, answers } : [];
  });
}

export async function getClaimDetails(
  database: Queryable,
  claimId: string
): Promise<ClaimDetails> {
  const claim = await findClaim(database, claimId);
  const [details] = claim ? await loadClaimDetails(database, [claim]) : [];
  if (!details) {
    throw createNotFoundError('Claim', claimId);
  }
  return details;
}

/** Another user's claim is reported as missing. */
export async function getUserClaim(
  { pool }: Dependencies,
  userId: string,
  claimId: string
): Promise<ClaimDetails> {
  const claim = await getClaimDetails(pool, claimId);
  if (claim.userId !== userId) {
    throw createNotFoundError('Claim', claimId);
  }
  return claim;
}

/** A repeat of the transaction's unclosed claim returns that claim. */
export async function createClaim(
  dependencies: Dependencies,
  session: Session,
  { transactionId, reason, comment: typedComment = '' }: Schemas['ClaimInput']
): Promise<ClaimDetails> {
  const { userId } = session;
  const comment = parseOptionalParagraphs(
    typedComment,
    'comment',
    LIMITS.maxClaimCommentLength
  );
  await getUserTransaction(dependencies, userId, transactionId);
  return runWithSessionUser(dependencies, session, async (connection) => {
    const unclosed = await findUnclosedClaim(connection, transactionId);
    if (unclosed?.reason === reason && unclosed.comment === comment) {
      return getClaimDetails(connection, unclosed.id);
    }
    if (unclosed) {
      throw new ApiError(
        'CLAIM_ALREADY_OPEN',
        `Claim ${unclosed.id} about this transaction is not closed`
      );
    }
    const id = generateId();
    const createdAt = dependencies.clock.now();
    await insertClaim(connection, {
      id,
      userId,
      transactionId,
      reason,
      comment,
      createdAt,
    });
    return getClaimDetails(connection, id);
  });
}

/** Answers or closes a claim, and notifies its user. Returns false if it was already closed. */
export async function replyToClaim(
  dependencies: Dependencies,
  claimId: string,
  { status, answer }: ClaimReply
): Promise<boolean> {
  const { userId, transactionId, answers } = await getClaimDetails(
    dependencies.pool,
    claimId
  );
  const text =
    status === 'closed' && answers.length > 0
      ? parseOptionalParagraphs(answer, 'answer', MAX_ANSWER_LENGTH)
      : parseRequiredParagraphs(answer, 'answer', MAX_ANSWER_LENGTH);

  return runWithUserLock(dependencies, userId, async (connection, user) => {
    if (!(await updateClaimStatus(connection, claimId, status))) {
      return false;
    }
    const createdAt = dependencies.clock.now();
    if (text) {
      await insertClaimAnswer(connection, { claimId, text, createdAt });
      await enqueueSms(connection, user, 'claimAnswered', createdAt);
    }
    const type = text ? 'claimAnswered' : 'claimClosed';
    await insertEvent(connection, {
      userId,
      type,
      transactionId,
      claimId,
      createdAt,
    });
    return true;
  });
}
