import { createSlipPayload } from '../../../dev/seed/taxSlips.js';
import { submitIntent } from '../submission.js';
import type { TaskContext } from '../types.js';

const MAX_AMOUNT_YEN = 80_000;
const CONTENTION_PROBABILITY = 0.25;

/** One user, or two at once, pay a new slip. */
export async function runTaxPayment(context: TaskContext): Promise<void> {
  const { random } = context;
  const amountYen = random.nextInteger(1, MAX_AMOUNT_YEN);
  const qrPayload = createSlipPayload({ amountYen });
  const payerCount = random.nextBoolean(CONTENTION_PROBABILITY) ? 2 : 1;
  await Promise.all(
    Array.from({ length: payerCount }, () => {
      const user = random.pickItem(context.users);
      const { accountId, biometricSecret } = user;
      return submitIntent(context, {
        flow: 'taxPayment',
        user,
        singleUseCode: qrPayload,
        amountYen,
        path: '/tax-payments',
        body: { qrPayload, accountId, biometricSecret },
      });
    })
  );
}
