import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Schemas } from '../../src/types/api.js';
import {
  sendOnce,
  sendUntilAnswered,
  type ApiRequest,
  type ApiResponse,
} from './apiClient.js';
import { injectSubmissionFaults } from './faults.js';
import type {
  Intent,
  ReportedResult,
  Submission,
  TaskContext,
} from './types.js';

const SINGLE_DELIVERY_PROBABILITY = 0.6;
const MAX_REQUEST_DELAY_MS = 100;
const MAX_FINALIZE_DELAY_MS = 400;

type Answer = ReportedResult | Schemas['ErrorCode'];

/** Returns the result under the submission's key, or the code of a refusal. */
function parseAnswer(
  { flow, idempotencyKey }: Submission,
  { statusCode, body }: ApiResponse
): Answer {
  if (statusCode >= 400) {
    return (body as Schemas['Error']).code;
  }
  if (flow !== 'refund') {
    return body as ReportedResult;
  }
  // A payment without a refund under this key had nothing left to refund.
  const { refunds } = body as Schemas['MerchantPayment'];
  return (
    refunds.find((refund) => refund.idempotencyKey === idempotencyKey) ??
    'REFUND_AMOUNT_EXCEEDED'
  );
}

function recordAnswer(submission: Submission, answer: Answer): void {
  if (typeof answer === 'string') {
    submission.refusalCode ??= answer;
  } else {
    submission.results.push({ id: answer.id, status: answer.status });
  }
}

function getCallerToken({ merchant, user }: Submission): string {
  return merchant?.apiKey ?? user.token;
}

async function sendSubmission(
  apiUrl: string,
  submission: Submission
): Promise<void> {
  const { path, body, idempotencyKey, delivery } = submission;
  const request: ApiRequest = {
    method: 'POST',
    path,
    token: getCallerToken(submission),
    idempotencyKey,
    body,
  };
  // The refusal of one copy is not final while the other copy may still be admitted.
  const hasCopy = delivery === 'concurrentDuplicate' || delivery === 'replay';
  const isRefusalFinal = !hasCopy || submission.results.length > 0;

  const response = await sendOnce(apiUrl, request);
  if (!response) {
    submission.hasLostResponse = true;
    return;
  }
  const answer = parseAnswer(submission, response);
  if (typeof answer !== 'string' || isRefusalFinal) {
    recordAnswer(submission, answer);
  }
}

export async function finalizeSubmission(
  { cluster }: TaskContext,
  submission: Submission
): Promise<void> {
  const pathPrefix = submission.merchant ? '/merchant' : '';
  const response = await sendUntilAnswered(cluster.sandbox, {
    method: 'POST',
    path: `${pathPrefix}/submissions/${submission.idempotencyKey}/finalize`,
    token: getCallerToken(submission),
  });
  recordAnswer(submission, parseAnswer(submission, response));
}

async function deliverSubmission(
  context: TaskContext,
  submission: Submission
): Promise<void> {
  const { random } = context;
  const { apiUrls } = context.cluster.sandbox;

  function sendToAnyInstance(): Promise<void> {
    return sendSubmission(random.pickItem(apiUrls), submission);
  }

  switch (submission.delivery) {
    case 'single':
      await sendToAnyInstance();
      break;
    case 'concurrentDuplicate':
      await Promise.all(
        apiUrls.map((apiUrl) => sendSubmission(apiUrl, submission))
      );
      break;
    case 'replay':
      await sendToAnyInstance();
      await sendToAnyInstance();
      break;
    case 'earlyFinalize':
      await Promise.all([
        sleep(random.nextInteger(0, MAX_REQUEST_DELAY_MS)).then(
          sendToAnyInstance
        ),
        sleep(random.nextInteger(0, MAX_FINALIZE_DELAY_MS)).then(() =>
          finalizeSubmission(context, submission)
        ),
      ]);
  }
}

/** Sends `intent` under a new key. Like the app and a terminal, it finalizes an unknown outcome. */
export async function submitIntent(
  context: TaskContext,
  intent: Intent
): Promise<Submission> {
  const { random } = context;
  const submission: Submission = {
    ...intent,
    idempotencyKey: randomUUID(),
    delivery: random.nextBoolean(SINGLE_DELIVERY_PROBABILITY)
      ? 'single'
      : random.pickItem(['concurrentDuplicate', 'replay', 'earlyFinalize']),
    hasLostResponse: false,
    results: [],
  };
  context.submissions.push(submission);
  injectSubmissionFaults(context, intent.user);
  await deliverSubmission(context, submission);
  if (submission.results.length === 0 && !submission.refusalCode) {
    await finalizeSubmission(context, submission);
  }
  return submission;
}
