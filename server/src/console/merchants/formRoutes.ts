import type { Request, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import {
  addSearchTexts,
  parseMerchantProfile,
  type MerchantProfileInput,
} from '../../modules/merchants/profile.js';
import {
  findMerchantByCode,
  updateMerchantProfile,
} from '../../modules/merchants/repository.js';
import { createMerchant } from '../../modules/merchants/service.js';
import { getText, toFieldErrors } from '../../sites/input.js';
import { renderPage } from '../../sites/rendering.js';
import { normalizeDigits } from '../../text/digits.js';
import type { MerchantProfile } from '../../types/merchant.js';
import { runAuditedAction } from '../audit/service.js';
import { getActor } from '../authentication.js';
import { redirectWithFlash } from '../flash.js';
import { getMerchantByCode } from './merchantPage.js';

function getProfileInput({ body }: Request): MerchantProfileInput {
  return {
    name: getText(body, 'name'),
    storeName: getText(body, 'storeName'),
    category: getText(body, 'category'),
    postalCode: getText(body, 'postalCode'),
    address: getText(body, 'address'),
  };
}

/** The audit log keeps the values that an edit overwrites. */
function describeChanges(
  previousProfile: MerchantProfile,
  profile: MerchantProfile
): string {
  return (Object.keys(profile) as (keyof MerchantProfile)[])
    .filter((field) => previousProfile[field] !== profile[field])
    .map((field) => `${previousProfile[field] ?? '未登録'} → ${profile[field]}`)
    .join('、');
}

export function addMerchantFormRoutes(
  router: Router,
  dependencies: Dependencies
): void {
  const { pool } = dependencies;

  router.get('/merchants/new', (_request, response) => {
    renderPage(response, 'newMerchant', { input: {}, fieldErrors: {} });
  });

  router.post('/merchants/new', async (request, response) => {
    const merchantCode = normalizeDigits(getText(request.body, 'merchantCode'));
    const input = { ...getProfileInput(request), merchantCode };
    try {
      await runAuditedAction(dependencies, getActor(request), {
        action: 'createMerchant',
        targetId: merchantCode,
        execute: () => createMerchant(dependencies, input),
      });
      redirectWithFlash(
        response,
        `/merchants/${merchantCode}`,
        'merchantCreated'
      );
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      renderPage(response.status(400), 'newMerchant', {
        input,
        fieldErrors,
        existingMerchant: await findMerchantByCode(pool, merchantCode),
      });
    }
  });

  router.get('/merchants/:code/edit', async (request, response) => {
    const merchant = await getMerchantByCode(dependencies, request.params.code);
    renderPage(response, 'editMerchant', {
      merchant,
      input: merchant,
      fieldErrors: {},
    });
  });

  router.post('/merchants/:code/edit', async (request, response) => {
    const { code } = request.params;
    const merchant = await getMerchantByCode(dependencies, code);
    const input = getProfileInput(request);
    try {
      const profile = parseMerchantProfile(input);
      await runAuditedAction(dependencies, getActor(request), {
        action: 'editMerchant',
        targetId: code,
        detail: describeChanges(merchant, profile),
        execute: () =>
          updateMerchantProfile(pool, merchant.id, addSearchTexts(profile)),
      });
      redirectWithFlash(response, `/merchants/${code}`, 'merchantEdited');
    } catch (error) {
      const fieldErrors = toFieldErrors(error);
      renderPage(response.status(400), 'editMerchant', {
        merchant,
        input,
        fieldErrors,
      });
    }
  });
}
