import type { Runtime } from '../../../runtime/Runtime';
import { sendSubmission } from '../../../runtime/submissions';
import type { Credential, LinkedAccount } from '../../../types/api';
import type { RetryRoute } from '../../../types/navigation';
import type {
  MoneyRequest,
  SubmissionSummary,
} from '../../../types/submission';
import type { HistoryEntry } from '../../../utils/transactions';

export interface SubmissionDraft extends Pick<
  SubmissionSummary,
  'title' | 'counterpartyKey' | 'amountYen'
> {
  request: MoneyRequest;
  retryRoute: RetryRoute;
}

/** Resolves to undefined if the session has changed meanwhile. Rejects if the request was refused. */
export async function sendDraft(
  runtime: Runtime,
  { request, title, counterpartyKey, amountYen }: SubmissionDraft,
  { id: accountId, bankName, accountNumberLast4 }: LinkedAccount,
  credential: Credential
): Promise<HistoryEntry | undefined> {
  function getSessionToken(): string | undefined {
    return runtime.sessionStore.getState().session?.token;
  }

  const summary = {
    type: request.type,
    title,
    counterpartyKey,
    amountYen,
    accountId,
    bankName,
    accountNumberLast4,
  };
  const token = getSessionToken();
  const entry = await sendSubmission(runtime, request, summary, credential);
  // Another user's finalize call would report this submission as not sent.
  return token === getSessionToken() ? entry : undefined;
}
