import type { QueryClient } from '@tanstack/react-query';
import type { SavedTaxSlip, Schemas, TransactionOfType } from '../types/api';
import { areSlipsOverlapping } from '../utils/taxSlips';
import { queryKeys } from './queryKeys';

/** Shows a change at once, even if the refetch that confirms it fails. */
function updateSavedSlips(
  queryClient: QueryClient,
  updateSlips: (slips: SavedTaxSlip[]) => SavedTaxSlip[]
): void {
  const queryKey = queryKeys.savedTaxSlips;
  queryClient.setQueryData<Schemas['SavedTaxSlipList']>(
    queryKey,
    (list) => list && { ...list, items: updateSlips(list.items) }
  );
  queryClient.invalidateQueries({ queryKey });
}

export function cacheSavedSlip(
  queryClient: QueryClient,
  slip: SavedTaxSlip
): void {
  updateSavedSlips(queryClient, (slips) =>
    [...slips.filter(({ id }) => id !== slip.id), slip].sort(
      (left, right) => Date.parse(left.dueDate) - Date.parse(right.dueDate)
    )
  );
}

export function evictSavedSlip(
  queryClient: QueryClient,
  qrPayload: string
): void {
  updateSavedSlips(queryClient, (slips) =>
    slips.filter((slip) => slip.qrPayload !== qrPayload)
  );
}

/** Applies the payment's status to the saved slips that it overlaps. */
export function applyTaxPayment(
  queryClient: QueryClient,
  payment: TransactionOfType<'taxPayment'>
): void {
  const isPaymentPending = payment.status === 'pending';
  updateSavedSlips(queryClient, (slips) =>
    payment.status === 'completed'
      ? slips.filter((slip) => !areSlipsOverlapping(slip, payment))
      : slips.map((slip) =>
          areSlipsOverlapping(slip, payment)
            ? { ...slip, isPaymentPending }
            : slip
        )
  );
}
