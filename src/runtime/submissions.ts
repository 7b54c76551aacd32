import uuid from 'react-native-uuid';
import { readData, type ApiClient } from '../api/client';
import { getRefusalCode, isGatewayOutage, RefusalError } from '../api/errors';
import { queryKeys } from '../api/queryKeys';
import { cacheTransaction } from '../api/transactionCache';
import type { PushService } from '../services/PushService';
import type { Credential, Transaction } from '../types/api';
import type {
  MoneyRequest,
  StoredSubmission,
  SubmissionSummary,
} from '../types/submission';
import { assertOnline } from './ConnectivityMonitor';
import type { Runtime } from './Runtime';

function postMoneyRequest(
  api: ApiClient,
  request: MoneyRequest,
  credential: Credential,
  idempotencyKey: string
): Promise<Transaction> {
  const params = { header: { 'Idempotency-Key': idempotencyKey } };
  switch (request.type) {
    case 'payment':
      return readData(
        api.POST('/payments', {
          params,
          body: { ...request.input, ...credential },
        })
      );
    case 'transfer':
      return readData(
        api.POST('/transfers', {
          params,
          body: { ...request.input, ...credential },
        })
      );
    case 'taxPayment':
      return readData(
        api.POST('/tax-payments', {
          params,
          body: { ...request.input, ...credential },
        })
      );
  }
}

/** Settles like `response`, unless a push message delivers the submission's transaction first. */
function waitForTransaction(
  push: PushService,
  idempotencyKey: string,
  response: Promise<Transaction>
): Promise<Transaction> {
  return new Promise((resolve, reject) => {
    const unsubscribe = push.onMessage((message) => {
      if (
        message.type !== 'sessionEnded' &&
        message.transaction?.idempotencyKey === idempotencyKey
      ) {
        resolve(message.transaction);
      }
    });
    response.then(resolve, reject).finally(unsubscribe);
  });
}

/** After the request, a failed write must not hide its result. The next launch finalizes the stale record. */
function reportFailedWrite({ services }: Runtime, write: Promise<void>): void {
  write.catch((error: unknown) => services.crashReports.reportError(error));
}

/**
 * Stores the submission and sends it once. Resolves to its transaction, or to the stored
 * submission if the outcome is unknown. It rejects only if no money moved.
 */
export async function sendSubmission(
  runtime: Runtime,
  request: MoneyRequest,
  summary: SubmissionSummary,
  credential: Credential
): Promise<Transaction | StoredSubmission> {
  assertOnline();
  const { addSubmission, updateSubmission, removeSubmission } =
    runtime.submissionStore.getState();
  const idempotencyKey = uuid.v4();
  const createdAt = new Date(
    runtime.connectivity.getServerTimeMs()
  ).toISOString();
  const submission: StoredSubmission = {
    ...summary,
    idempotencyKey,
    createdAt,
    state: 'sending',
  };

  await addSubmission(submission).catch((error: unknown) => {
    reportFailedWrite(runtime, removeSubmission(idempotencyKey));
    throw error;
  });
  try {
    const transaction = await waitForTransaction(
      runtime.services.push,
      idempotencyKey,
      postMoneyRequest(runtime.api, request, credential, idempotencyKey)
    );
    cacheTransaction(runtime.queryClient, transaction);
    reportFailedWrite(runtime, removeSubmission(idempotencyKey));
    return transaction;
  } catch (error) {
    if (error instanceof RefusalError) {
      reportFailedWrite(runtime, removeSubmission(idempotencyKey));
      throw error;
    }
    reportFailedWrite(runtime, updateSubmission(idempotencyKey, 'unknown'));
    return {
      ...submission,
      state: 'unknown',
      isGatewayOutage: isGatewayOutage(error),
    };
  }
}

/** Caches a pushed transaction. If its submission awaits the finalize call, this answers it. */
export function applyPushedTransaction(
  runtime: Runtime,
  transaction: Transaction
): void {
  const { submissions, removeSubmission } = runtime.submissionStore.getState();
  cacheTransaction(runtime.queryClient, transaction);
  const submission = submissions.find(
    ({ idempotencyKey }) => idempotencyKey === transaction.idempotencyKey
  );
  if (submission?.state === 'unknown') {
    runtime.queryClient.setQueryData(
      queryKeys.submission(submission.idempotencyKey),
      transaction.id
    );
    reportFailedWrite(runtime, removeSubmission(submission.idempotencyKey));
  }
}

/** Resolves to the id of the submission's transaction, or to null if it was never received. */
export async function finalizeSubmission(
  runtime: Runtime,
  idempotencyKey: string
): Promise<string | null> {
  const { updateSubmission, removeSubmission } =
    runtime.submissionStore.getState();
  try {
    const transaction = await readData(
      runtime.api.POST('/submissions/{idempotencyKey}/finalize', {
        params: { path: { idempotencyKey } },
      })
    );
    cacheTransaction(runtime.queryClient, transaction);
    reportFailedWrite(runtime, removeSubmission(idempotencyKey));
    return transaction.id;
  } catch (error) {
    if (getRefusalCode(error) !== 'SUBMISSION_NOT_RECEIVED') {
      throw error;
    }
    reportFailedWrite(runtime, updateSubmission(idempotencyKey, 'notSent'));
    return null;
  }
}
