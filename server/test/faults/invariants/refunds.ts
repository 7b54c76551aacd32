import { groupBy } from '../groupBy.js';
import type { Snapshot } from '../snapshot.js';

export function* checkRefunds({
  transactions,
  events,
}: Snapshot): Iterable<string> {
  const completedRefunds = groupBy(
    transactions.filter(
      ({ type, status }) => type === 'refund' && status === 'completed'
    ),
    ({ paymentId }) => paymentId
  );
  const refundEvents = groupBy(
    events.filter(({ type }) => type === 'paymentRefunded'),
    ({ transactionId }) => transactionId
  );
  for (const payment of transactions.filter(({ type }) => type === 'payment')) {
    const { id, status, amountYen, refundedYen } = payment;
    const amountsYen = (completedRefunds.get(id) ?? []).map(
      (refund) => refund.amountYen
    );
    const sumYen = amountsYen.reduce((sum, refundYen) => sum + refundYen, 0);
    const eventCount = refundEvents.get(id)?.length ?? 0;
    const isValid =
      sumYen <= amountYen &&
      sumYen === refundedYen &&
      (sumYen === amountYen) === (status === 'refunded') &&
      eventCount === amountsYen.length;
    if (!isValid) {
      yield `Payment ${id} of ${amountYen} yen is ${status}, with refundedYen ${refundedYen}, ${eventCount} events and refunds of [${amountsYen}] yen`;
    }
  }
}

export function* checkSales({ transactions }: Snapshot): Iterable<string> {
  for (const { id, type, status, amountYen, salesYen } of transactions) {
    const isSale =
      ['payment', 'refund'].includes(type) &&
      ['completed', 'refunded'].includes(status);
    if (salesYen !== (isSale ? amountYen : null)) {
      yield `The ${status} ${type} ${id} of ${amountYen} yen has a sales entry of ${salesYen} yen`;
    }
  }
}
