import type { TestMerchant } from '../../../dev/sandbox/state.js';
import type { Schemas } from '../../../src/types/api.js';
import { fetchBody } from '../apiClient.js';
import { decideHold } from '../holds.js';
import { submitIntent } from '../submission.js';
import type { Intent, Submission, TaskContext } from '../types.js';

const MAX_AMOUNT_YEN = 20_000;
const PIN_PROBABILITY = 0.1;
const REFUND_PROBABILITY = 0.4;
const PARTIAL_REFUND_PROBABILITY = 0.6;
const CONTENTION_PROBABILITY = 0.25;

type PaymentIntent = Intent & { amountYen: number };

/** Refunds a random amount or the remainder. The amounts of one payment often exceed it. */
function submitRefund(
  context: TaskContext,
  merchant: TestMerchant,
  { user, amountYen: paidYen }: PaymentIntent,
  paymentId: string
): Promise<Submission> {
  const { random } = context;
  const amountYen = random.nextBoolean(PARTIAL_REFUND_PROBABILITY)
    ? random.nextInteger(1, Math.ceil(0.7 * paidYen))
    : undefined;
  return submitIntent(context, {
    flow: 'refund',
    user,
    merchant,
    amountYen,
    path: `/merchant/payments/${paymentId}/refund`,
    body: amountYen ? { amountYen } : undefined,
  });
}

/** Submits a payment, and refunds some of the completed ones, under up to three keys at once. */
async function payAndRefund(
  context: TaskContext,
  merchant: TestMerchant,
  intent: PaymentIntent
): Promise<void> {
  const { random } = context;
  const refundCount = random.nextBoolean(REFUND_PROBABILITY)
    ? random.nextInteger(1, 3)
    : 0;
  const submission = await submitIntent(context, intent);
  await decideHold(context, submission);

  const payment = submission.results.at(-1);
  if (payment?.status === 'completed') {
    await Promise.all(
      Array.from({ length: refundCount }, () =>
        submitRefund(context, merchant, intent, payment.id)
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
