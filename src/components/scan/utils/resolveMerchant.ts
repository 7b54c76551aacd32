import { readData, type ApiClient } from '../../../api/client';
import type { Schemas } from '../../../types/api';

export function resolveMerchant(
  api: ApiClient,
  qrPayload: string
): Promise<Schemas['ResolvedMerchant']> {
  return readData(
    api.GET('/merchants/resolve', { params: { query: { qrPayload } } })
  );
}
