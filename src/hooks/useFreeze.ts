import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { endRevokedSession } from '../runtime/session';
import { useRuntime } from './useRuntime';

/** Freezes the signed-in user, which returns the app to Welcome. */
export function useFreeze(): UseMutationResult<unknown, Error, void> {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: () => runtime.api.POST('/me/freeze'),
    onSuccess: () => endRevokedSession(runtime, 'SESSION_FROZEN'),
  });
}
