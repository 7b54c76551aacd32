import { useHistory } from '../../../hooks/useHistory';
import { useOpenResult } from '../../../hooks/useOpenResult';
import { useRuntime } from '../../../hooks/useRuntime';
import { sendSubmission } from '../../../runtime/submissions';
import type { Credential, LinkedAccount } from '../../../types/api';
import type { RetryRoute } from '../../../types/navigation';
import type {
  MoneyRequest,
  SubmissionSummary,
} from '../../../types/submission';
import { matchesFilter } from '../../../utils/historyFilter';
import { getCounterpartyKey } from '../../../utils/transactions';

export interface SubmissionDraft extends Pick<
  SubmissionSummary,
  'title' | 'counterpartyKey' | 'amountYen'
> {
  request: MoneyRequest;
  retryRoute: RetryRoute;
}

interface Submission {
  /** True if an earlier submission to the same merchant, payee or slip has no result yet. */
  hasPendingDuplicate: boolean;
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
  const { entries } = useHistory();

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

  const hasPendingDuplicate = entries.some(
    (entry) =>
      matchesFilter(entry, { status: 'pending' }) &&
      getCounterpartyKey(entry) === draft.counterpartyKey
  );
  return { hasPendingDuplicate, submitDraft };
}
