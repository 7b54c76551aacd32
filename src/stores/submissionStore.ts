import { array, number, object, string, type ObjectSchema } from 'yup';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { StoredSubmission } from '../types/submission';
import { parseStoredValue, readJson, writeJson } from './jsonStorage';
import { STORAGE_KEYS } from './storageKeys';

/** Each action changes `submissions` at once, and resolves when the change is in storage. */
export interface SubmissionState {
  submissions: StoredSubmission[];
  addSubmission(submission: StoredSubmission): Promise<void>;
  /** Has no effect on a submission that has been removed, or whose state is `notSent`, which is final. */
  updateSubmission(
    idempotencyKey: string,
    state: StoredSubmission['state']
  ): Promise<void>;
  removeSubmission(idempotencyKey: string): Promise<void>;
  clearSubmissions(): Promise<void>;
}

const submissionSchema: ObjectSchema<
  Omit<StoredSubmission, 'isGatewayOutage'>
> = object({
  idempotencyKey: string().required(),
  createdAt: string().required(),
  state: string()
    .oneOf(['sending', 'unknown', 'notSent'] as const)
    .required(),
  type: string()
    .oneOf(['payment', 'transfer', 'taxPayment'] as const)
    .required(),
  title: string().defined(),
  counterpartyKey: string().defined(),
  amountYen: number().required(),
  accountId: string().required(),
  bankName: string().required(),
  accountNumberLast4: string().required(),
});

/** Drops an invalid record. A request that was in flight when the app closed has an unknown outcome. */
function restoreSubmission(record: unknown): StoredSubmission[] {
  const submission = parseStoredValue(submissionSchema, record);
  if (!submission) {
    return [];
  }
  const state = submission.state === 'sending' ? 'unknown' : submission.state;
  return [{ ...submission, state }];
}

export async function loadSubmissionStore(
  storage: KeyValueStore
): Promise<StoreApi<SubmissionState>> {
  const storedSubmissions = await readJson(
    storage,
    STORAGE_KEYS.submissions,
    array()
  );

  return createStore<SubmissionState>((set, get) => {
    function saveSubmissions(submissions: StoredSubmission[]): Promise<void> {
      set({ submissions });
      return writeJson(storage, STORAGE_KEYS.submissions, submissions);
    }

    return {
      submissions: storedSubmissions?.flatMap(restoreSubmission) ?? [],
      addSubmission: (submission) =>
        saveSubmissions([submission, ...get().submissions]),
      updateSubmission: (idempotencyKey, state) =>
        saveSubmissions(
          get().submissions.map((submission) =>
            submission.idempotencyKey === idempotencyKey &&
            submission.state !== 'notSent'
              ? { ...submission, state }
              : submission
          )
        ),
      removeSubmission: (idempotencyKey) =>
        saveSubmissions(
          get().submissions.filter(
            (submission) => submission.idempotencyKey !== idempotencyKey
          )
        ),
      clearSubmissions: () => saveSubmissions([]),
    };
  });
}
