import { afterEach, beforeEach, vi } from 'vitest';
import { createSlipPayload } from '../../dev/seed/taxSlips.js';
import {
  createMerchant,
  createUser,
  postPayment,
  postSubmission,
} from '../support/clients.js';
import { sendTransfer } from '../support/transactions.js';

export let user;
export let merchant;

/** Gives each test a user and a merchant. The clock is frozen, so transactions share a creation time unless a test moves it. */
export function useHistoryFixture() {
  beforeEach(async () => {
    vi.useFakeTimers({
      toFake: ['Date'],
      now: new Date('2026-12-31T12:00:00+09:00'),
    });
    user = await createUser({ accountCount: 2 });
    merchant = await createMerchant();
  });

  afterEach(() => vi.useRealTimers());
}

/** Pays 100 yen in the last millisecond of 2026 and 200 yen in the first of 2027, in Japan time. */
export async function payAroundMonthBoundary() {
  vi.setSystemTime('2026-12-31T23:59:59.999+09:00');
  await postPayment(user, merchant, { amountYen: 100 });
  vi.setSystemTime('2027-01-01T00:00:00+09:00');
  await postPayment(user, merchant, { amountYen: 200 });
}

/** Makes a payment of 1,200 yen, a transfer of 5,000 yen and a tax payment of 10,800 yen. */
export async function submitEachType() {
  await postPayment(user, merchant);
  await sendTransfer(user);
  await postSubmission(user, '/tax-payments', {
    qrPayload: createSlipPayload(),
  });
}
