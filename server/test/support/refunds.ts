import { listLedgerEntries } from './sandbox.js';
import { postRefund } from './transactions.js';

export function postPartialRefund(
  merchant,
  payment,
  amountYen: number,
  idempotencyKey?: string
) {
  return postRefund(merchant, payment, idempotencyKey).send({ amountYen });
}

export async function listCreditsYen({ accountId }) {
  const entries = await listLedgerEntries(accountId);
  return entries
    .filter((entry) => entry.direction === 'credit')
    .map((entry) => entry.amountYen);
}
