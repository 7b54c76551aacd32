import { createSlipPayload } from '../../../dev/seed/taxSlips.js';
import { generateDigits } from '../../../src/crypto.js';
import { submitIntent } from '../submission.js';
import type { TaskContext } from '../types.js';

const MAX_AMOUNT_YEN = 80_000;
const CONTENTION_PROBABILITY = 0.25;
const OVERLAPPING_PERIODS = ['00', '01'];

/** One user, or two at once, pay a new bill, with the same slip or with overlapping ones. */
export async function runTaxPayment(context: TaskContext): Promise<void> {
  const { random } = context;
  const amountYen = random.nextInteger(1, MAX_AMOUNT_YEN);
  const paymentNumber = generateDigits(14);
  const payerCount = random.nextBoolean(CONTENTION_PROBABILITY) ? 2 : 1;
  await Promise.all(
    Array.from({ length: payerCount }, () => {
      const user = random.pickItem(context.users);
      const { accountId, biometricSecret } = user;
      const period = random.pickItem(OVERLAPPING_PERIODS);
      const qrPayload = createSlipPayload({ amountYen, paymentNumber, period });
      return submitIntent(context, {
        flow: 'taxPayment',
        user,
        singleUseCode: paymentNumber,
        amountYen,
        path: '/tax-payments',
        body: { qrPayload, accountId, biometricSecret },
      });
    })
  );
}
