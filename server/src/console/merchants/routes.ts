import type { Router } from 'express';
import QRCode from 'qrcode';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { formatMerchantQrCode } from '../../modules/merchants/jpqr.js';
import { closeMerchant } from '../../modules/merchants/repository.js';
import {
  createMerchant,
  issueApiKey,
} from '../../modules/merchants/service.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { loadRequestedPage } from '../../sites/paging.js';
import { renderPage } from '../../sites/rendering.js';
import { normalizeDigits } from '../../text/digits.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';
import {
  findMerchantSummary,
  listMerchantSummaries,
  type MerchantSummary,
} from './repository.js';

export function addMerchantRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool } = dependencies;

  async function getMerchant(merchantCode: string): Promise<MerchantSummary> {
    const merchant = await findMerchantSummary(pool, merchantCode);
    if (!merchant) {
      throw createNotFoundError('Merchant', merchantCode);
    }
    return merchant;
  }

  router.get('/merchants', async (request, response) => {
    const query = getText(request.query, 'query').trim();
    const search = { text: query, digits: normalizeDigits(query) };
    renderPage(response, 'merchants', {
      query,
      page: await loadRequestedPage(request, (pageRequest) =>
        listMerchantSummaries(pool, search, pageRequest)
      ),
    });
  });

  router.get('/merchants/new', (_request, response) => {
    renderPage(response, 'newMerchant', { input: {}, fieldErrors: {} });
  });

  router.post('/merchants/new', async (request, response) => {
    const input = {
      merchantCode: normalizeDigits(getText(request.body, 'merchantCode')),
      name: getText(request.body, 'name'),
      storeName: getText(request.body, 'storeName'),
    };
    try {
      await runAuditedAction(dependencies, getActor(request), {
        action: 'createMerchant',
        targetId: input.merchantCode,
        execute: () => createMerchant(dependencies, input),
      });
      redirectWithFlash(
        response,
        `/merchants/${input.merchantCode}`,
        'merchantCreated'
      );
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      renderPage(response.status(400), 'newMerchant', {
        input,
        fieldErrors,
        existingMerchant: await findMerchantSummary(pool, input.merchantCode),
      });
    }
  });

  router.get('/merchants/:code', async (request, response) => {
    renderPage(response, 'merchant', {
      merchant: await getMerchant(request.params.code),
    });
  });

  router.get('/merchants/:code/jpqr.svg', async (request, response) => {
    const { merchantCode } = await getMerchant(request.params.code);
    const qrPayload = formatMerchantQrCode({ merchantCode });
    response
      .type('svg')
      .send(await QRCode.toString(qrPayload, { type: 'svg' }));
  });

  router.post('/merchants/:code/api-key', async (request, response) => {
    const { id, merchantCode } = await getMerchant(request.params.code);
    const apiKey = await runAuditedAction(dependencies, getActor(request), {
      action: 'issueApiKey',
      targetId: merchantCode,
      execute: () => issueApiKey(dependencies, id),
    });
    // Only the hash is stored, so a page after a redirect could not show the key.
    renderPage(response, 'merchant', {
      merchant: await getMerchant(merchantCode),
      apiKey,
    });
  });

  router.post('/merchants/:code/close', async (request, response) => {
    const { id, merchantCode, status } = await getMerchant(request.params.code);
    const isChanged = await runAuditedAction(dependencies, getActor(request), {
      action: 'closeMerchant',
      targetId: merchantCode,
      execute: async () => {
        await closeMerchant(pool, id);
        return status === 'active';
      },
    });
    redirectWithFlash(
      response,
      `/merchants/${merchantCode}`,
      isChanged ? 'merchantClosed' : 'unchanged'
    );
  });
}
