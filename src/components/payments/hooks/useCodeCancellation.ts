import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { UnknownOutcomeError } from '../../../api/errors';
import { useRuntime } from '../../../hooks/useRuntime';

/** With react-query's backoff, these retries outlast a code's five minutes. */
const MAX_RETRY_COUNT = 15;
const RETENTION_MS = 60_000;

/** Cancels the code and its replacements on unmount, or on reconnection if the app is offline by then. */
export function useCodeCancellation(codeId: string | undefined): void {
  const { api } = useRuntime();
  const { mutate: cancelCode } = useMutation({
    mutationFn: (id: string) =>
      api.DELETE('/present-codes/{id}', { params: { path: { id } } }),
    networkMode: 'online',
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && error instanceof UnknownOutcomeError,
    gcTime: RETENTION_MS,
  });

  useEffect(
    () => (codeId ? () => cancelCode(codeId) : undefined),
    [cancelCode, codeId]
  );
}
