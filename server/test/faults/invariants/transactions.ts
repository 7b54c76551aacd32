import { isDeepStrictEqual } from 'node:util';
import type { EventType } from '../../../src/modules/events/repository.js';
import { groupBy } from '../groupBy.js';
import type { Snapshot, TransactionRow } from '../snapshot.js';
import type { Status } from '../types.js';

const PROGRESS_EVENTS: EventType[] = ['presentCodeCharged', 'holdApproved'];

const RESULT_EVENT_SEQUENCES: Record<Status, EventType[][]> = {
  pending: [[]],
  completed: [['transactionCompleted']],
  failed: [['transactionFailed']],
  refunded: [['transactionCompleted', 'paymentRefunded']],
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
    events.filter(({ type }) => !PROGRESS_EVENTS.includes(type)),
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

export function* checkRefunds({ transactions }: Snapshot): Iterable<string> {
  const completedRefunds = groupBy(
    transactions.filter(
      ({ type, status }) => type === 'refund' && status === 'completed'
    ),
    ({ paymentId }) => paymentId
  );
  for (const { id, status, amountYen } of transactions) {
    const refunds = completedRefunds.get(id) ?? [];
    const amountsYen = refunds.map((refund) => refund.amountYen);
    const expectedAmountsYen = status === 'refunded' ? [amountYen] : [];
    if (!isDeepStrictEqual(amountsYen, expectedAmountsYen)) {
      yield `Payment ${id} of ${amountYen} yen is ${status} and has refunds of [${amountsYen}] yen`;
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
