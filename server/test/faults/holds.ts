import { setTimeout as sleep } from 'node:timers/promises';
import { DatabaseUnavailableError } from '../../src/db/availability.js';
import { GatewayError } from '../../src/gateways/httpClient.js';
import {
  approveHold,
  failHold,
} from '../../src/modules/transactions/holdService.js';
import type { Schemas } from '../../src/types/api.js';
import { fetchBody, sendUntilAnswered } from './apiClient.js';
import { finalizeSubmission } from './submission.js';
import type { Submission, TaskContext } from './types.js';

const DECISIONS = [
  'approve',
  'decline',
  'cancel',
  'approveAndCancel',
  'none',
] as const;

const MAX_APPROVAL_DELAY_MS = 100;

/** A terminal cancels a held charge by finalizing its key. */
async function cancelHold(
  context: TaskContext,
  submission: Submission,
  transactionId: string
): Promise<void> {
  if (submission.merchant) {
    await finalizeSubmission(context, submission);
    return;
  }
  const response = await sendUntilAnswered(context.cluster.sandbox, {
    method: 'POST',
    path: `/transactions/${transactionId}/cancel`,
    token: submission.user.token,
  });
  if (response.statusCode === 200) {
    const { id, status } = response.body as Schemas['Transaction'];
    submission.results.push({ id, status });
  }
}

/** During an outage of a network or the database, the operator sees an error and the hold may stay. */
async function decideAsOperator(
  { cluster }: TaskContext,
  transactionId: string,
  decision: 'approve' | 'decline'
): Promise<void> {
  const { dependencies } = cluster.sandbox;
  try {
    await (decision === 'approve'
      ? approveHold(dependencies, transactionId)
      : failHold(dependencies, transactionId, 'REVIEW_DECLINED'));
  } catch (error) {
    if (!(
      error instanceof GatewayError || error instanceof DatabaseUnavailableError
    )) {
      throw error;
    }
  }
}

/** Plays the operator and the payer, if the submission is under review. */
export async function decideHold(
  context: TaskContext,
  submission: Submission
): Promise<void> {
  const { random } = context;
  const { sandbox } = context.cluster;
  const result = submission.results.at(-1);
  if (result?.status !== 'pending') {
    return;
  }
  const { id, isUnderReview } = await fetchBody<Schemas['Transaction']>(
    sandbox,
    {
      method: 'GET',
      path: `/transactions/${result.id}`,
      token: submission.user.token,
    }
  );
  if (!isUnderReview) {
    return;
  }

  switch (random.pickItem(DECISIONS)) {
    case 'approve':
      await decideAsOperator(context, id, 'approve');
      break;
    case 'decline':
      await decideAsOperator(context, id, 'decline');
      break;
    case 'cancel':
      await cancelHold(context, submission, id);
      break;
    case 'approveAndCancel':
      await Promise.all([
        cancelHold(context, submission, id),
        sleep(random.nextInteger(0, MAX_APPROVAL_DELAY_MS)).then(() =>
          decideAsOperator(context, id, 'approve')
        ),
      ]);
      break;
    case 'none':
      break;
  }
}
