import type { Connection } from '../../db/queries.js';
import { runAfterSavepoint } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../time.js';
import type { SubmittedDetails, Transaction } from '../../types/transaction.js';
import { getUserAccount } from '../accounts/access.js';
import type { Account } from '../accounts/repository.js';
import {
  checkCredential,
  type HashedCredential,
} from '../auth/credentialService.js';
import type { Session } from '../auth/sessionRepository.js';
import { recheckSession } from '../auth/sessionService.js';
import { insertFraudFlag, type FraudAction } from '../fraud/repository.js';
import { getStrictestAction } from '../fraud/rules.js';
import { detectFraud } from '../fraud/service.js';
import { assertKycApproved } from '../kyc/service.js';
import type { User } from '../users/repository.js';
import { createTransaction } from './creation.js';
import { findRefusal } from './eligibility.js';
import { getHandler } from './handler.js';
import type { IdempotentRequest } from './idempotency.js';
import { publishResult } from './outcomes.js';
import { findSubmission, insertSubmission } from './submissionRepository.js';

const PAYMENT_REVIEW_TIMEOUT_MS = 5 * MINUTE_MS;
const DEFAULT_REVIEW_TIMEOUT_MS = DAY_MS;

export type TransactionDraft = Pick<
  Transaction<SubmittedDetails>,
  'userId' | 'accountId' | 'amountYen' | 'details'
>;

export interface AdmissionRequest extends IdempotentRequest {
  draft: TransactionDraft;
  /** Absent when a merchant is the caller. */
  payer: { session: Session; credential: HashedCredential } | undefined;
}

interface Admission {
  transaction: Transaction;
  account: Account;
}

type InitialState = Pick<Transaction, 'status'> &
  Partial<
    Pick<
      Transaction,
      'failureCode' | 'isUnderReview' | 'reviewExpiresAt' | 'reconcileAt'
    >
  >;

/** The pipeline answers this error from the row that holds the key. */
function createKeyTakenError({ idempotencyKey }: AdmissionRequest): ApiError {
  return new ApiError(
    'IDEMPOTENCY_KEY_REUSED',
    `A concurrent request took the idempotency key ${idempotencyKey}`
  );
}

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
  const refusal = findRefusal({ user, account }, draft, now);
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
  const { callerId, idempotencyKey, parametersHash } = request;
  if (
    !(await insertSubmission(connection, {
      callerId,
      idempotencyKey,
      parametersHash,
      transactionId: transaction.id,
    }))
  ) {
    throw createKeyTakenError(request);
  }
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
  return { transaction, account };
}

/** Runs every check under the user lock, and inserts the transaction with its idempotency key. */
export async function admitTransaction(
  dependencies: Dependencies,
  connection: Connection,
  lockedUser: User,
  request: AdmissionRequest
): Promise<Admission> {
  const { payer } = request;
  const now = dependencies.clock.now();

  function admitRequest(user: User): Promise<Admission> {
    return admitAuthorizedRequest(dependencies, connection, request, {
      user,
      now,
    });
  }

  if (await findSubmission(connection, request)) {
    throw createKeyTakenError(request);
  }
  if (!payer) {
    return admitRequest(lockedUser);
  }
  await recheckSession(connection, lockedUser, payer.session);
  const user = await checkCredential(connection, lockedUser, {
    credential: payer.credential,
    scope: 'session',
    now,
  });
  // A correct PIN resets the failure count, even if a later check refuses the request.
  return user.pinFailureCount === lockedUser.pinFailureCount
    ? admitRequest(user)
    : runAfterSavepoint(connection, () => admitRequest(user));
}
