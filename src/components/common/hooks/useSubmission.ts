import { useOpenResult } from '../../../hooks/useOpenResult';
import { useRuntime } from '../../../hooks/useRuntime';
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

interface Submission {
  /** Opens the result screen, or rejects if the request was refused. */
  submitDraft: (credential: Credential) => Promise<void>;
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

/** Submits a payment, a transfer or a tax payment. */
export function useSubmission(
  draft: SubmissionDraft,
  account: LinkedAccount
): Submission {
  const runtime = useRuntime();
  const openResult = useOpenResult();

  async function submitDraft(credential: Credential): Promise<void> {
    const entry = await sendDraft(runtime, draft, account, credential);
    if (entry) {
      openResult(entry, draft.retryRoute);
    }
  }

  return { submitDraft };
}
