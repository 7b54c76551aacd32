import type { Response } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { createNotFoundError } from '../../errors.js';
import { listMembers } from '../../modules/merchants/memberRepository.js';
import { findMerchantByCode } from '../../modules/merchants/repository.js';
import { renderPage } from '../../sites/rendering.js';
import type { Merchant } from '../../types/merchant.js';

export async function getMerchantByCode(
  { pool }: Dependencies,
  merchantCode: string
): Promise<Merchant> {
  const merchant = await findMerchantByCode(pool, merchantCode);
  if (!merchant) {
    throw createNotFoundError('Merchant', merchantCode);
  }
  return merchant;
}

/** `data` holds a new API key, or the invitation form after a refusal. */
export async function renderMerchantPage(
  dependencies: Dependencies,
  response: Response,
  merchantCode: string,
  data: object = {}
): Promise<void> {
  const merchant = await getMerchantByCode(dependencies, merchantCode);
  renderPage(response, 'merchant', {
    merchant,
    members: await listMembers(dependencies.pool, merchant.id),
    input: {},
    fieldErrors: {},
    ...data,
  });
}
