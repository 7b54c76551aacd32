import { computeHash } from '../../crypto.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError, throwIfRefused } from '../../errors.js';
import type { Schemas } from '../../types/api.js';
import type { Transaction } from '../../types/transaction.js';
import { hashCredential } from '../auth/credentialService.js';
import type { Session } from '../auth/sessionRepository.js';
import { runWithUserLock } from '../users/service.js';
import { admitTransaction, type TransactionDraft } from './admission.js';
import { dispatchTransaction } from './dispatch.js';
import { findReplay, type IdempotentRequest } from './idempotency.js';

interface Caller {
  idempotencyKey: string;
  /** Once it aborts, the request is not admitted. An admitted one always runs to its result. */
  signal?: AbortSignal;
}

export interface UserCaller extends Caller {
  type: 'user';
  session: Session;
  credential: Schemas['Credential'];
}

export interface MerchantCaller extends Caller {
  type: 'merchant';
  merchantId: string;
}

export interface Submission {
  caller: UserCaller | MerchantCaller;
  /** What a repeated request must match. Never includes a credential. */
  parameters: (string | number)[];
  /** Validates the request. It runs before the user lock, and not for a replay. */
  createDraft(): Promise<TransactionDraft>;
}

export interface SubmissionResult {
  transaction: Transaction;
  isReplay: boolean;
}

async function executeSubmission(
  dependencies: Dependencies,
  { caller, createDraft }: Submission,
  request: IdempotentRequest
): Promise<SubmissionResult> {
  const draft = await createDraft();
  const payer =
    caller.type === 'user'
      ? {
          session: caller.session,
          credential: await hashCredential(
            dependencies,
            caller.session,
            caller.credential
          ),
        }
      : undefined;
  const admissionRequest = { ...request, draft, payer, signal: caller.signal };
  const admission = throwIfRefused(
    await runWithUserLock(dependencies, draft.userId, (connection, user) =>
      admitTransaction(dependencies, connection, user, admissionRequest)
    )
  );
  const { transaction } = admission;
  if (
    admission.isReplay ||
    transaction.status !== 'pending' ||
    transaction.isUnderReview
  ) {
    return admission;
  }
  return {
    transaction: await dispatchTransaction(
      dependencies,
      transaction,
      admission.account
    ),
    isReplay: false,
  };
}

/** The only way to move money. One idempotency key creates at most one transaction. */
export async function submitTransaction(
  dependencies: Dependencies,
  submission: Submission
): Promise<SubmissionResult> {
  const { caller, parameters } = submission;
  const request: IdempotentRequest = {
    callerId:
      caller.type === 'user' ? caller.session.userId : caller.merchantId,
    idempotencyKey: caller.idempotencyKey,
    parametersHash: computeHash(JSON.stringify(parameters)),
  };

  const earlierTransaction = await findReplay(dependencies.pool, request);
  if (earlierTransaction) {
    return { transaction: earlierTransaction, isReplay: true };
  }
  try {
    return await executeSubmission(dependencies, submission, request);
  } catch (error) {
    // A refusal tells the caller that no money moved, which is false if a concurrent request with this key won.
    const concurrentTransaction =
      error instanceof ApiError &&
      (await findReplay(dependencies.pool, request));
    if (!concurrentTransaction) {
      throw error;
    }
    return { transaction: concurrentTransaction, isReplay: true };
  }
}
