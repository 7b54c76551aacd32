import { returnTransfer } from '../../../dev/sandbox/transferNetwork.js';
import { LIMITS } from '../../../src/limits.js';
import { FRAUD_THRESHOLDS } from '../../../src/modules/fraud/rules.js';
import type { Schemas } from '../../../src/types/api.js';
import { fetchBody } from '../apiClient.js';
import { decideHold } from '../holds.js';
import { submitIntent } from '../submission.js';
import type { Submission, TaskContext, User } from '../types.js';

type Destination = Record<string, string>;

const EXTERNAL_DESTINATIONS: Destination[] = [
  { method: 'alias', aliasValue: 'hanako@example.com' },
  { method: 'providerId', providerCode: 'kotori', providerUserId: 'mio2001' },
  {
    method: 'account',
    bankCode: '0005',
    branchCode: '001',
    accountType: 'ordinary',
    accountNumber: '1234567',
  },
];

const MAX_ORDINARY_AMOUNT_YEN = 5000;
const HOLD_PROBABILITY = 0.2;
const RETURN_PROBABILITY = 0.4;

async function submitTransfer(
  context: TaskContext,
  destination: Destination,
  recipient?: User
): Promise<Submission> {
  const { random, cluster } = context;
  const user = random.pickItem(context.users);
  const amountYen = random.nextBoolean(HOLD_PROBABILITY)
    ? random.nextInteger(FRAUD_THRESHOLDS.newPayeeYen, LIMITS.maxTransferYen)
    : random.nextInteger(1, MAX_ORDINARY_AMOUNT_YEN);
  const { token, accountId, biometricSecret } = user;
  const { recipientId } = await fetchBody<Schemas['Recipient']>(
    cluster.sandbox,
    { method: 'GET', path: '/recipients/resolve', token, query: destination }
  );
  const submission = await submitIntent(context, {
    flow: 'transfer',
    user,
    recipient,
    amountYen,
    path: '/transfers',
    body: { recipientId, accountId, amountYen, biometricSecret },
  });
  await decideHold(context, submission);
  return submission;
}

export async function runInternalTransfer(context: TaskContext): Promise<void> {
  const recipient = context.random.pickItem(context.recipients);
  const destination = { method: 'alias', aliasValue: recipient.phone };
  await submitTransfer(context, destination, recipient);
}

/** The receiving bank returns some transfers, even while the server has them as pending. */
export async function runExternalTransfer(context: TaskContext): Promise<void> {
  const { random } = context;
  const { sandbox } = context.cluster;
  const shouldReturn = random.nextBoolean(RETURN_PROBABILITY);
  const destination = random.pickItem(EXTERNAL_DESTINATIONS);
  const { results } = await submitTransfer(context, destination);

  const reference = results[0]?.id;
  if (
    shouldReturn &&
    reference &&
    sandbox.state.references.get(reference)?.outcome.status === 'accepted'
  ) {
    returnTransfer(sandbox, reference);
  }
}
