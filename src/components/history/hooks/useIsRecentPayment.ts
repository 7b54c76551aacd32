import { useHasDeadlinePassed } from '../../../hooks/useClock';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Transaction } from '../../../types/api';

const RECENT_PAYMENT_MS = 30 * 60_000;

/** True while a completed payment may be shown to staff again. An older one could pass for a new purchase. */
export function useIsRecentPayment(
  transaction: Transaction | undefined
): boolean {
  const { connectivity } = useRuntime();
  const paidAtMs =
    transaction?.type === 'payment' && transaction.status === 'completed'
      ? connectivity.getDeviceTimeMs(
          transaction.completedAt ?? transaction.createdAt
        )
      : -Infinity;
  return !useHasDeadlinePassed(paidAtMs + RECENT_PAYMENT_MS);
}
