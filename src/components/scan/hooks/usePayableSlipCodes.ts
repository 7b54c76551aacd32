import { useQueries } from '@tanstack/react-query';
import { RefusalError } from '../../../api/errors';
import { useRuntime } from '../../../hooks/useRuntime';
import { createTaxSlipQuery } from '../../../hooks/useTaxSlip';
import { isTaxSlipCode } from '../../../utils/taxSlips';

/** Returns the tax slips among `qrPayloads` that the server has not refused. */
export function usePayableSlipCodes(qrPayloads: string[]): string[] {
  const runtime = useRuntime();
  const slipPayloads = qrPayloads.filter(isTaxSlipCode);
  const queries = useQueries({
    queries: slipPayloads.map((qrPayload) =>
      createTaxSlipQuery(runtime, qrPayload)
    ),
  });
  return slipPayloads.filter(
    (_, index) => !(queries[index]?.data instanceof RefusalError)
  );
}
