import type { TestMerchant } from '../../../dev/sandbox/state.js';
import type { Schemas } from '../../../src/types/api.js';
import { fetchBody } from '../apiClient.js';
import { decideHold } from '../holds.js';
import { submitIntent } from '../submission.js';
import type { Intent, TaskContext } from '../types.js';

const MAX_AMOUNT_YEN = 20_000;
const PIN_PROBABILITY = 0.1;
const REFUND_PROBABILITY = 0.25;
const CONTENTION_PROBABILITY = 0.25;

/** Submits a payment, and refunds some of the completed ones, at times under two keys at once. */
async function payAndRefund(
  context: TaskContext,
  merchant: TestMerchant,
  intent: Intent
): Promise<void> {
  const shouldRefund = context.random.nextBoolean(REFUND_PROBABILITY);
  const keyCount = context.random.nextBoolean(CONTENTION_PROBABILITY) ? 2 : 1;
  const submission = await submitIntent(context, intent);
  await decideHold(context, submission);

  const payment = submission.results.at(-1);
  if (shouldRefund && payment?.status === 'completed') {
    await Promise.all(
      Array.from({ length: keyCount }, () =>
        submitIntent(context, {
          flow: 'refund',
          user: intent.user,
          merchant,
          amountYen: intent.amountYen,
          path: `/merchant/payments/${payment.id}/refund`,
        })
      )
    );
  }
}

export function runScanPayment(context: TaskContext): Promise<void> {
  const { random } = context;
  const user = random.pickItem(context.users);
  const merchant = random.pickItem(context.merchants);
  const amountYen = random.nextInteger(1, MAX_AMOUNT_YEN);
  const credential = random.nextBoolean(PIN_PROBABILITY)
    ? { pin: user.pin }
    : { biometricSecret: user.biometricSecret };
  return payAndRefund(context, merchant, {
    flow: 'scanPayment',
    user,
    amountYen,
    path: '/payments',
    body: {
      ...credential,
      qrPayload: merchant.qrPayload,
      accountId: user.accountId,
      amountYen,
    },
  });
}

/** One terminal, or two at once, charge a present code. */
export async function runCharge(context: TaskContext): Promise<void> {
  const { random, cluster } = context;
  const user = random.pickItem(context.users);
  const terminalCount = random.nextBoolean(CONTENTION_PROBABILITY) ? 2 : 1;
  const { token } = await fetchBody<Schemas['PresentCode']>(cluster.sandbox, {
    method: 'POST',
    path: '/present-codes',
    token: user.token,
    body: { accountId: user.accountId, biometricSecret: user.biometricSecret },
  });
  await Promise.all(
    Array.from({ length: terminalCount }, () => {
      const merchant = random.pickItem(context.merchants);
      const amountYen = random.nextInteger(1, MAX_AMOUNT_YEN);
      return payAndRefund(context, merchant, {
        flow: 'charge',
        user,
        merchant,
        singleUseCode: token,
        amountYen,
        path: '/merchant/charges',
        body: { token, amountYen },
      });
    })
  );
}
