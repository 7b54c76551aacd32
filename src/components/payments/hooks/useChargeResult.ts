import { useEffect, useState } from 'react';
import { cacheTransaction } from '../../../api/transactionCache';
import { useOpenResult } from '../../../hooks/useOpenResult';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Transaction } from '../../../types/api';

/** Opens the result of a charge of one of the codes, as soon as a push message or a poll has it. */
export function useChargeResult(
  codeIds: string[],
  polledCharge: Transaction | undefined
): void {
  const { services, queryClient } = useRuntime();
  const navigation = useRootNavigation();
  const openResult = useOpenResult();
  const [pushedCharge, setPushedCharge] = useState<Transaction>();
  const charge = pushedCharge ?? polledCharge;

  // A late charge of any other code is notified, so that the user does not pay again.
  useEffect(
    () => navigation.setParams({ issuedCodeIds: codeIds }),
    [navigation, codeIds]
  );

  useEffect(
    () =>
      services.push.onMessage((message) => {
        const transaction =
          message.type === 'sessionEnded' ? null : message.transaction;
        if (
          transaction?.type === 'payment' &&
          codeIds.some((id) => id === transaction.presentCodeId)
        ) {
          setPushedCharge(transaction);
        }
      }),
    [services, codeIds]
  );

  useEffect(() => {
    if (charge) {
      cacheTransaction(queryClient, charge);
      openResult(charge, { name: 'ShowCode', params: {} });
    }
  }, [charge, queryClient, openResult]);
}
