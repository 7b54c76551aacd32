import type { TFunction } from 'i18next';
import type { Schemas } from '../../../types/api';
import { formatTaxTitle } from '../../../utils/formatTax';
import { getSlipKey } from '../../../utils/transactions';
import type { SubmissionDraft } from '../../common';

export function createTaxDraft(
  t: TFunction,
  slip: Schemas['TaxSlip'] & { qrPayload: string },
  accountId: string
): SubmissionDraft {
  const { qrPayload } = slip;
  return {
    request: { type: 'taxPayment', input: { qrPayload, accountId } },
    title: formatTaxTitle(t, slip),
    counterpartyKey: getSlipKey(slip),
    amountYen: slip.amountYen,
    retryRoute: { name: 'TaxConfirm', params: { qrPayload } },
  };
}
