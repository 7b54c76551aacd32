import { useOpenResult } from '../../../hooks/useOpenResult';
import { useRuntime } from '../../../hooks/useRuntime';
import { sendSubmission } from '../../../runtime/submissions';
import type { Credential, LinkedAccount } from '../../../types/api';
import type { RetryRoute } from '../../../types/navigation';
import type {
  MoneyRequest,
  SubmissionSummary,
} from '../../../types/submission';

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

/** Submits a payment, a transfer or a tax payment. */
export function useSubmission(
  { request, retryRoute, ...draft }: SubmissionDraft,
  account: LinkedAccount
): Submission {
  const runtime = useRuntime();
  const openResult = useOpenResult();

  function getSessionToken(): string | undefined {
    return runtime.sessionStore.getState().session?.token;
  }

  async function submitDraft(credential: Credential): Promise<void> {
    const { id: accountId, bankName, accountNumberLast4 } = account;
    const summary = {
      ...draft,
      type: request.type,
      accountId,
      bankName,
      accountNumberLast4,
    };
    const token = getSessionToken();
    const result = await sendSubmission(runtime, request, summary, credential);
    // Another user's finalize call would report this submission as not sent.
    if (token === getSessionToken()) {
      openResult(result, retryRoute);
    }
  }

  return { submitDraft };
}
