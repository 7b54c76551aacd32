import type { Connection } from '../../db/queries.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, createUnavailableError } from '../../errors.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../time.js';
import type { SubmittedDetails, Transaction } from '../../types/transaction.js';
import type { User } from '../../types/user.js';
import { getUserAccount } from '../accounts/access.js';
import type { Account } from '../accounts/repository.js';
import {
  runAfterCredentialCheck,
  type HashedCredential,
} from '../auth/credentialService.js';
import type { Session } from '../auth/sessionRepository.js';
import { recheckSession } from '../auth/sessionService.js';
import { findDailyLimitRefusal } from '../dailyLimits/service.js';
import { insertFraudFlag, type FraudAction } from '../fraud/repository.js';
import { getStrictestAction } from '../fraud/rules.js';
import { detectFraud } from '../fraud/service.js';
import { assertKycApproved } from '../kyc/service.js';
import { createTransaction } from './creation.js';
import { findRefusal } from './eligibility.js';
import { getHandler } from './handler.js';
import { claimKey, findReplay, type IdempotentRequest } from './idempotency.js';
import { publishResult } from './outcomes.js';

const PAYMENT_REVIEW_TIMEOUT_MS = 5 * MINUTE_MS;
const DEFAULT_REVIEW_TIMEOUT_MS = DAY_MS;

export type TransactionDraft = Pick<
  Transaction<SubmittedDetails>,
  'userId' | 'accountId' | 'amountYen' | 'details'
>;

interface AdmissionRequest extends IdempotentRequest {
  draft: TransactionDraft;
  /** Absent when a merchant is the caller. */
  payer: { session: Session; credential: HashedCredential } | undefined;
  signal: AbortSignal | undefined;
}

type Admission =
  | { isReplay: true; transaction: Transaction }
  | { isReplay: false; transaction: Transaction; account: Account };

type InitialState = Pick<Transaction, 'status'> &
  Partial<
    Pick<
      Transaction,
      'failureCode' | 'isUnderReview' | 'reviewExpiresAt' | 'reconcileAt'
    >
  >;

function getInitialState(
  { config }: Dependencies,
  draft: TransactionDraft,
  action: FraudAction,
  now: Date
): InitialState {
  switch (action) {
    case 'allow':
      return {
        status: 'pending',
        reconcileAt: addMilliseconds(now, config.GATEWAY_TIMEOUT_MS),
      };
    case 'hold': {
      const timeoutMs =
        draft.details.type === 'payment'
          ? PAYMENT_REVIEW_TIMEOUT_MS
          : DEFAULT_REVIEW_TIMEOUT_MS;
      return {
        status: 'pending',
        isUnderReview: true,
        reviewExpiresAt: addMilliseconds(now, timeoutMs),
      };
    }
    case 'block':
      return { status: 'failed', failureCode: 'FRAUD_BLOCKED' };
  }
}

async function admitAuthorizedRequest(
  dependencies: Dependencies,
  connection: Connection,
  request: AdmissionRequest,
  { user, now }: { user: User; now: Date }
): Promise<Admission> {
  const { draft, payer } = request;
  assertKycApproved(user);

  const account = await getUserAccount(connection, user.id, draft.accountId);
  const refusal =
    findRefusal({ user, account }, draft, now) ??
    (await findDailyLimitRefusal(connection, draft, now));
  if (refusal && payer) {
    throw new ApiError(refusal.code, refusal.message);
  }
  const fraudFlags = refusal
    ? []
    : await detectFraud(connection, user, draft, now);
  // A refused charge is stored as failed, so that the payer sees the reason and the merchant does not.
  const state: InitialState = refusal
    ? { status: 'failed', failureCode: refusal.code }
    : getInitialState(dependencies, draft, getStrictestAction(fraudFlags), now);

  const transaction = await createTransaction(
    connection,
    { user, account },
    {
      ...draft,
      ...state,
      idempotencyKey: payer ? request.idempotencyKey : null,
      createdAt: now,
    }
  );
  await claimKey(connection, request, transaction.id);
  await getHandler(dependencies.transactionHandlers, transaction).insertDetails(
    connection,
    transaction
  );
  for (const fraudFlag of fraudFlags) {
    await insertFraudFlag(connection, transaction, fraudFlag);
  }
  if (transaction.status === 'failed') {
    await publishResult(dependencies, connection, transaction, user);
  }
  // This is checked last, because any statement above may have waited.
  if (request.signal?.aborted) {
    throw createUnavailableError(
      'The request is too old, or its client has disconnected'
    );
  }
  return { isReplay: false, transaction, account };
}

/**
 * Runs every check under the user lock, and inserts the transaction with its idempotency
 * key. A user's refusal is returned, so that the count of wrong PINs commits.
 */
export async function admitTransaction(
  dependencies: Dependencies,
  connection: Connection,
  lockedUser: User,
  request: AdmissionRequest
): Promise<Admission | ApiError> {
  const { payer } = request;
  const now = dependencies.clock.now();

  const earlierTransaction = await findReplay(connection, request);
  if (earlierTransaction) {
    return { isReplay: true, transaction: earlierTransaction };
  }
  if (!payer) {
    return admitAuthorizedRequest(dependencies, connection, request, {
      user: lockedUser,
      now,
    });
  }
  await recheckSession(connection, lockedUser, payer.session);
  return runAfterCredentialCheck(
    connection,
    lockedUser,
    { credential: payer.credential, scope: 'session', now },
    (_connection, user) =>
      admitAuthorizedRequest(dependencies, connection, request, { user, now })
  );
}
