import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData } from '../../../api/client';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Schemas } from '../../../types/api';

// Push messages need a verified session, so the decision is polled.
const REVIEW_POLL_INTERVAL_MS = 3000;

interface PinReset {
  query: UseQueryResult<Schemas['PinReset']>;
  restart: UseMutationResult<void, Error, void>;
}

export function usePinReset(): PinReset {
  const { api, sessionStore } = useRuntime();
  const query = useQuery({
    queryKey: queryKeys.pinReset,
    queryFn: () => readData(api.GET('/auth/pin-reset')),
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && REVIEW_POLL_INTERVAL_MS,
  });

  async function restartSignUp(): Promise<void> {
    const { token, nextStep } = await readData(api.POST('/auth/restart'));
    await sessionStore.getState().startSession(token, nextStep);
  }

  return { query, restart: useMutation({ mutationFn: restartSignUp }) };
}
