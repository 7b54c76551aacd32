import { useEffect } from 'react';
import { useHistory } from '../../../hooks/useHistory';
import { useOpenResult } from '../../../hooks/useOpenResult';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { isTransaction } from '../../../utils/transactions';

/** Opens the result as soon as History, which push messages update, has a charge of one of the codes. */
export function useChargeResult(codeIds: string[]): void {
  const navigation = useRootNavigation();
  const openResult = useOpenResult();
  const charge = useHistory()
    .entries.filter(isTransaction)
    .find(
      (entry) =>
        entry.type === 'payment' &&
        codeIds.some((codeId) => codeId === entry.presentCodeId)
    );

  // A late charge of any other code is notified, so that the user does not pay again.
  useEffect(
    () => navigation.setParams({ issuedCodeIds: codeIds }),
    [navigation, codeIds]
  );

  useEffect(() => {
    if (charge) {
      openResult(charge, { name: 'ShowCode', params: {} });
    }
  }, [charge, openResult]);
}
