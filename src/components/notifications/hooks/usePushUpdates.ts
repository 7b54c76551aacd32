import { useEffect } from 'react';
import { invalidateQueryKeys } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { useRuntime, useSessionStore } from '../../../hooks/useRuntime';
import type { Runtime } from '../../../runtime/Runtime';
import { endRevokedSession } from '../../../runtime/session';
import { applyPushedTransaction } from '../../../runtime/submissions';
import type { UserEvent } from '../../../types/api';

/** What an identity or account event can change. */
const PROFILE_QUERY_KEYS = [
  queryKeys.user,
  queryKeys.kycCase,
  queryKeys.profile,
  queryKeys.deviceVerification,
  queryKeys.accounts,
  queryKeys.aliases,
  queryKeys.allAccountLinks,
];

/** What an event of any type can change. */
const INBOX_QUERY_KEYS = [
  queryKeys.alerts,
  queryKeys.inboxEvents,
  queryKeys.allClaims,
  queryKeys.allPaymentRequests,
];

function applyEvent(runtime: Runtime, { transaction }: UserEvent): void {
  invalidateQueryKeys(runtime.queryClient, INBOX_QUERY_KEYS);
  if (transaction) {
    applyPushedTransaction(runtime, transaction);
  } else {
    invalidateQueryKeys(runtime.queryClient, PROFILE_QUERY_KEYS);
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
          endRevokedSession(runtime, message.code);
        } else {
          applyEvent(runtime, message);
        }
      }),
    [push, runtime]
  );

  useEffect(() => (token ? push.register(token) : undefined), [push, token]);
}
