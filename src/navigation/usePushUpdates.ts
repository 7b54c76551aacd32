import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '../api/queryKeys';
import { cacheTransaction } from '../api/transactionCache';
import { useRuntime, useSessionStore } from '../hooks/useRuntime';
import { endSession } from '../runtime/session';
import type { UserEvent } from '../types/api';

/** What an identity or account event can change. */
const PROFILE_QUERY_KEYS = [
  queryKeys.user,
  queryKeys.kycCase,
  queryKeys.accounts,
  queryKeys.allAccountLinks,
];

function applyEvent(
  queryClient: QueryClient,
  { transaction }: UserEvent
): void {
  if (transaction) {
    cacheTransaction(queryClient, transaction);
  } else {
    PROFILE_QUERY_KEYS.forEach((queryKey) =>
      queryClient.invalidateQueries({ queryKey })
    );
  }
}

/** Registers the session for push messages, and applies them to the cache. */
export function usePushUpdates(): void {
  const runtime = useRuntime();
  const { push } = runtime.services;
  const token = useSessionStore((state) => state.session?.token);

  useEffect(
    () =>
      push.onMessage((message) => {
        if (message.type === 'sessionEnded') {
          endSession(runtime, { type: 'revoked', code: message.code });
        } else {
          applyEvent(runtime.queryClient, message);
        }
      }),
    [push, runtime]
  );

  useEffect(() => (token ? push.register(token) : undefined), [push, token]);
}
