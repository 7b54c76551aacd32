import { isDeepStrictEqual } from 'node:util';
import type { EventType } from '../../../src/modules/events/repository.js';
import { groupBy } from '../groupBy.js';
import type { Snapshot, TransactionRow } from '../snapshot.js';
import type { Status } from '../types.js';

/** These are not a transaction's own result. `checkRefunds` counts the last. */
const OTHER_EVENTS: EventType[] = [
  'presentCodeCharged',
  'holdApproved',
  'paymentRefunded',
];

const RESULT_EVENT_SEQUENCES: Record<Status, EventType[][]> = {
  pending: [[]],
  completed: [['transactionCompleted']],
  failed: [['transactionFailed']],
  refunded: [['transactionCompleted']],
  // A return can arrive while the transfer is still pending.
  returned: [
    ['transactionCompleted', 'transferReturned'],
    ['transferReturned'],
  ],
};

function getValidEventSequences({
  type,
  status,
}: TransactionRow): EventType[][] {
  switch (type) {
    case 'refund':
      return [[]];
    case 'incomingTransfer':
      return [['transferReceived']];
    default:
      return RESULT_EVENT_SEQUENCES[status];
  }
}

export function* checkEvents({
  transactions,
  events,
}: Snapshot): Iterable<string> {
  const resultEvents = groupBy(
    events.filter(({ type }) => !OTHER_EVENTS.includes(type)),
    ({ transactionId }) => transactionId
  );
  for (const transaction of transactions) {
    const { id, status } = transaction;
    const eventTypes = (resultEvents.get(id) ?? []).map(({ type }) => type);
    const isValid = getValidEventSequences(transaction).some((sequence) =>
      isDeepStrictEqual(sequence, eventTypes)
    );
    if (!isValid) {
      yield `Transaction ${id} is ${status} and has the events [${eventTypes}]`;
    }
  }
}

export function* checkDrained({
  transactions,
  queuedWebhookCount,
}: Snapshot): Iterable<string> {
  for (const { id, status, isUnderReview } of transactions) {
    if (status === 'pending' && !isUnderReview) {
      yield `Transaction ${id} is pending and not under review`;
    }
  }
  if (queuedWebhookCount > 0) {
    yield `${queuedWebhookCount} webhooks are not acknowledged`;
  }
}
