import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { StoredSubmission } from '../types/submission';
import { readJson, writeJson } from './jsonStorage';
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

/** A request that was in flight when the app closed has an unknown outcome. */
function restoreSubmission(submission: StoredSubmission): StoredSubmission {
  return submission.state === 'sending'
    ? { ...submission, state: 'unknown' }
    : submission;
}

export async function loadSubmissionStore(
  storage: KeyValueStore
): Promise<StoreApi<SubmissionState>> {
  const storedSubmissions = await readJson<StoredSubmission[]>(
    storage,
    STORAGE_KEYS.submissions
  );

  return createStore<SubmissionState>((set, get) => {
    function saveSubmissions(submissions: StoredSubmission[]): Promise<void> {
      set({ submissions });
      return writeJson(storage, STORAGE_KEYS.submissions, submissions);
    }

    return {
      submissions: storedSubmissions?.map(restoreSubmission) ?? [],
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
