import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootParamList } from '../../../types/navigation';
import { formatYen } from '../../../utils/formatNumbers';
import { sumSlipAmounts } from '../../../utils/taxSlips';
import { getDisplayStatus } from '../../../utils/transactions';
import { STATUS_STYLES } from '../../common';
import { Notice, StatusHeader } from '../../ui';
import { countPaidEntries, explainBatchStop } from '../utils/explainBatchStop';

/** The top of the result of a batch that did not pay every slip. */
export function TaxBatchStop(
  batch: RootParamList['TaxBatchResult']
): ReactElement {
  const { t } = useTranslation();
  const { slips, entries } = batch;
  const paidCount = countPaidEntries(entries);
  const stopEntry = entries[paidCount];
  const status = stopEntry ? getDisplayStatus(stopEntry) : 'notSent';
  const { icon, tone } = STATUS_STYLES[status];
  const isPending = status === 'pending';
  const countText = t('tax.batch.partialTitle', {
    slipCount: slips.length,
    paidCount,
  });
  const totalText = t('tax.batch.paidTotal', {
    amount: formatYen(sumSlipAmounts(slips.slice(0, paidCount))),
  });

  return (
    <>
      <StatusHeader
        icon={icon}
        tone={tone}
        isPulsing={isPending}
        title={isPending ? t('results.pendingTitle') : countText}
        description={isPending ? countText : totalText}
      />
      <Notice
        tone={tone === 'danger' ? 'danger' : 'accent'}
        message={explainBatchStop(t, batch)}
      />
    </>
  );
}
