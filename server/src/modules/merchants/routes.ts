import type { Router } from 'express';
import { loadPage } from '../../db/paging.js';
import type { Dependencies } from '../../dependencies.js';
import type { ApiRequest, ApiResponse } from '../../http/operation.js';
import { addMilliseconds, DAY_MS } from '../../time.js';
import { listActiveMerchants } from './directoryRepository.js';
import { toMerchantSearchTerms } from './searchTerms.js';
import { resolveMerchantQrCode } from './service.js';

export const NEW_MERCHANT_DURATION_MS = 30 * DAY_MS;

export function addMerchantRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool, clock } = dependencies;

  router.get(
    '/merchants',
    async (
      request: ApiRequest<'listMerchants'>,
      response: ApiResponse<'listMerchants'>
    ) => {
      const { query = '', category } = request.query;
      const filter = { terms: toMerchantSearchTerms(query), category };
      const page = await loadPage(request.query, (pageRequest) =>
        listActiveMerchants(pool, filter, pageRequest)
      );
      const newSince = addMilliseconds(clock.now(), -NEW_MERCHANT_DURATION_MS);
      response.json({
        ...page,
        items: page.items.map(({ createdAt, ...merchant }) => ({
          ...merchant,
          isNew: createdAt > newSince,
        })),
      });
    }
  );

  router.get(
    '/merchants/resolve',
    async (
      request: ApiRequest<'resolveMerchant'>,
      response: ApiResponse<'resolveMerchant'>
    ) => {
      const { merchant, amountYen } = await resolveMerchantQrCode(
        dependencies,
        request.query.qrPayload
      );
      const { merchantCode, storeName, category } = merchant;
      response.json({ merchantCode, storeName, category, amountYen });
    }
  );
}
