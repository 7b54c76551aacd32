import { useEffect } from 'react';
import { useHistory } from '../../../hooks/useHistory';
import { useOpenResult } from '../../../hooks/useOpenResult';
import { isTransaction } from '../../../utils/transactions';

/** Opens the result as soon as History, which push messages update, has a charge of one of the codes. */
export function useChargeResult(codeIds: string[]): void {
  const openResult = useOpenResult();
  const charge = useHistory()
    .entries.filter(isTransaction)
    .find(
      (entry) =>
        entry.type === 'payment' &&
        codeIds.some((codeId) => codeId === entry.presentCodeId)
    );

  useEffect(() => {
    if (charge) {
      openResult(charge, { name: 'ShowCode', params: {} });
    }
  }, [charge, openResult]);
}
