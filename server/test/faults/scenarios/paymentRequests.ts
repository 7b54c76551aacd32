import { FRAUD_THRESHOLDS } from '../../../src/modules/fraud/rules.js';
import type { Schemas } from '../../../src/types/api.js';
import { fetchBody } from '../apiClient.js';
import { decideHold } from '../holds.js';
import { submitIntent } from '../submission.js';
import type { Intent, TaskContext, User } from '../types.js';

const MAX_SHARE_COUNT = 2;
const MAX_ORDINARY_SHARE_YEN = 5000;
const HOLD_PROBABILITY = 0.15;

async function createShareIntent(
  { random, users, cluster }: TaskContext,
  requester: User,
  paymentRequest: Schemas['PaymentRequest']
): Promise<Intent> {
  const user = random.pickItem(users.filter((payer) => payer !== requester));
  const { token, accountId, biometricSecret } = user;
  const { recipientId, amountYen } = await fetchBody<
    Schemas['Recipient'] & { amountYen: number }
  >(cluster.sandbox, {
    method: 'GET',
    path: '/recipients/resolve',
    token,
    query: { method: 'request', requestToken: paymentRequest.token },
  });
  return {
    flow: 'requestPayment',
    user,
    recipient: requester,
    paymentRequest,
    amountYen,
    path: '/transfers',
    body: { recipientId, accountId, amountYen, biometricSecret },
  };
}

/** One payer more than the request has shares pays it, all at the same time. */
export async function runRequestPayments(context: TaskContext): Promise<void> {
  const { random, cluster } = context;
  const requester = random.pickItem(context.users);
  const shareCount = random.nextInteger(1, MAX_SHARE_COUNT);
  const amountYen = random.nextBoolean(HOLD_PROBABILITY)
    ? FRAUD_THRESHOLDS.newPayeeYen
    : random.nextInteger(1, MAX_ORDINARY_SHARE_YEN);
  const request = await fetchBody<Schemas['PaymentRequest']>(cluster.sandbox, {
    method: 'POST',
    path: '/payment-requests',
    token: requester.token,
    body: { accountId: requester.accountId, amountYen, shareCount },
  });
  const intents = await Promise.all(
    Array.from({ length: shareCount + 1 }, () =>
      createShareIntent(context, requester, request)
    )
  );
  await Promise.all(
    intents.map(async (intent) =>
      decideHold(context, await submitIntent(context, intent))
    )
  );
}
