import { useState } from 'react';
import type { RefusalError } from '../../../api/errors';
import { queryKeys } from '../../../api/queryKeys';
import { useHasDeadlinePassed } from '../../../hooks/useClock';
import { useRuntime } from '../../../hooks/useRuntime';
import { useUser } from '../../../hooks/useUser';
import type { User } from '../../../types/api';

interface PinLock {
  /** On the phone's clock. Undefined without a lock, and Infinity if only a PIN reset ends it. */
  lockDeadlineMs: number | undefined;
  /** Without `retryAfterSeconds` in the refusal, the lock has no end. */
  recordLock: (refusal: RefusalError) => void;
}

export function usePinLock(): PinLock {
  const { connectivity, queryClient } = useRuntime();
  // A sign-in has no cached user yet.
  const [refusedLock, setRefusedLock] = useState<User['pinLock']>();
  const lock = useUser().data?.pinLock ?? refusedLock;
  const deadlineMs = lock?.endsAt
    ? connectivity.getDeviceTimeMs(lock.endsAt)
    : Infinity;
  const hasEnded = useHasDeadlinePassed(deadlineMs);

  function recordLock({ body: { retryAfterSeconds } }: RefusalError): void {
    const endsAt = retryAfterSeconds
      ? new Date(
          connectivity.getServerTimeMs() + retryAfterSeconds * 1000
        ).toISOString()
      : null;
    setRefusedLock({ endsAt });
    queryClient.setQueryData<User>(
      queryKeys.user,
      (user) => user && { ...user, pinLock: { endsAt } }
    );
  }

  return {
    lockDeadlineMs: lock && !hasEnded ? deadlineMs : undefined,
    recordLock,
  };
}
