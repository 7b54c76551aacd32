import type { Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  closeMerchant,
  reopenMerchant,
} from '../../modules/merchants/repository.js';
import { toMerchantSearchTerms } from '../../modules/merchants/searchTerms.js';
import {
  drawMerchantQrCode,
  issueApiKey,
} from '../../modules/merchants/service.js';
import { getText } from '../../sites/input.js';
import { loadRequestedPage } from '../../sites/paging.js';
import { renderPage } from '../../sites/rendering.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';
import { addMerchantFormRoutes } from './formRoutes.js';
import { addMemberRoutes } from './memberRoutes.js';
import { getMerchantByCode, renderMerchantPage } from './merchantPage.js';
import { listMerchantSummaries } from './repository.js';

const STATUS_ACTIONS = [
  {
    path: '/merchants/:code/close',
    action: 'closeMerchant',
    changeMerchant: closeMerchant,
    flashType: 'merchantClosed',
  },
  {
    path: '/merchants/:code/reopen',
    action: 'reopenMerchant',
    changeMerchant: reopenMerchant,
    flashType: 'merchantReopened',
  },
] as const;

export function addMerchantRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool } = dependencies;
  addMerchantFormRoutes(router, dependencies);
  addMemberRoutes(router, dependencies);

  router.get('/merchants', async (request, response) => {
    const query = getText(request.query, 'query').trim();
    renderPage(response, 'merchants', {
      query,
      page: await loadRequestedPage(request, (pageRequest) =>
        listMerchantSummaries(pool, toMerchantSearchTerms(query), pageRequest)
      ),
    });
  });

  router.get('/merchants/:code', (request, response) =>
    renderMerchantPage(dependencies, response, request.params.code)
  );

  router.get('/merchants/:code/jpqr.svg', async (request, response) => {
    const merchant = await getMerchantByCode(dependencies, request.params.code);
    response.type('svg').send(await drawMerchantQrCode(merchant));
  });

  router.post('/merchants/:code/api-key', async (request, response) => {
    const { code } = request.params;
    const { id } = await getMerchantByCode(dependencies, code);
    const apiKeyVersion = Number(getText(request.query, 'apiKeyVersion')) || 0;
    const apiKey = await runAuditedAction(dependencies, getActor(request), {
      action: 'issueApiKey',
      targetId: code,
      execute: () => issueApiKey(dependencies, { id, apiKeyVersion }),
    });
    if (!apiKey) {
      redirectWithFlash(response, `/merchants/${code}`, 'apiKeyChanged');
      return;
    }
    // Only the hash is stored, so a page after a redirect could not show the key.
    await renderMerchantPage(dependencies, response, code, { apiKey });
  });

  for (const { path, action, changeMerchant, flashType } of STATUS_ACTIONS) {
    router.post(path, async (request, response) => {
      const { code } = request.params;
      const { id } = await getMerchantByCode(dependencies, code);
      const isChanged = await runAuditedAction(
        dependencies,
        getActor(request),
        { action, targetId: code, execute: () => changeMerchant(pool, id) }
      );
      redirectWithFlash(
        response,
        `/merchants/${code}`,
        isChanged ? flashType : 'unchanged'
      );
    });
  }
}
