import {
  useQueries,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '../api/queryKeys';
import type { Runtime } from '../runtime/Runtime';
import { finalizeSubmission } from '../runtime/submissions';
import type { StoredSubmission } from '../types/submission';
import { useRootNavigation } from './useRootNavigation';
import { useRuntime, useSubmissionStore } from './useRuntime';

const RETRY_DELAY_MS = 2000;

/** Repeats the finalize call until it is answered. It pauses while offline. */
function createFinalizationQuery(
  runtime: Runtime,
  { idempotencyKey, state }: StoredSubmission
): UseQueryOptions<string | null> {
  return {
    queryKey: queryKeys.submission(idempotencyKey),
    queryFn: () => finalizeSubmission(runtime, idempotencyKey),
    initialData: state === 'notSent' ? null : undefined,
    retry: true,
    retryDelay: RETRY_DELAY_MS,
    staleTime: 'static',
  };
}

/** Returns the transaction id, null if the submission was not sent, or undefined until that is known. */
export function useFinalization(
  submission: StoredSubmission
): string | null | undefined {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const { idempotencyKey } = submission;
  const transactionId = useQuery(
    createFinalizationQuery(runtime, submission)
  ).data;

  // A submission that was not sent stays in History until the user leaves a screen that says so.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (transactionId === null) {
          runtime.submissionStore.getState().removeSubmission(idempotencyKey);
        }
      }),
    [navigation, runtime, transactionId, idempotencyKey]
  );
  return transactionId;
}

/** Finalizes every submission whose outcome is unknown, whichever screen is open. */
export function useBackgroundFinalization(): void {
  const runtime = useRuntime();
  const submissions = useSubmissionStore((state) => state.submissions);
  useQueries({
    queries: submissions
      .filter(({ state }) => state === 'unknown')
      .map((submission) => createFinalizationQuery(runtime, submission)),
  });
}
