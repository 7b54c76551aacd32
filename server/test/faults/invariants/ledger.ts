import type { LedgerEntry } from '../../../dev/sandbox/state.js';
import { groupBy } from '../groupBy.js';
import type { Snapshot, TransactionRow } from '../snapshot.js';

function getExpectedDirections({
  type,
  status,
}: TransactionRow): LedgerEntry['direction'][] {
  if (status === 'pending' || status === 'failed') {
    return [];
  }
  if (type === 'refund' || type === 'incomingTransfer') {
    return ['credit'];
  }
  // The credit of a refunded payment has the reference of its refund.
  return status === 'returned' ? ['debit', 'credit'] : ['debit'];
}

/** Returns the ledger that the database implies. */
function buildExpectedLedger({ transactions, users }: Snapshot): LedgerEntry[] {
  const accountKeys = new Map(
    users.map(({ accountId, accountKey }) => [accountId, accountKey])
  );
  const transferIds = new Map(
    transactions
      .filter(({ type }) => type === 'transfer')
      .map(({ networkRef, id }) => [networkRef, id])
  );
  return transactions.flatMap((transaction) => {
    const { id, type, accountId, networkRef, amountYen } = transaction;
    // The network credits a recipient under the reference of the sender's transfer.
    const reference =
      type === 'incomingTransfer' ? (transferIds.get(networkRef) ?? id) : id;
    const accountKey = accountKeys.get(accountId) ?? accountId;
    return getExpectedDirections(transaction).map((direction) => ({
      reference,
      accountKey,
      direction,
      amountYen,
    }));
  });
}

function formatEntries(entries: LedgerEntry[] = []): string {
  return entries
    .map((entry) => `${entry.direction} ${entry.amountYen} ${entry.accountKey}`)
    .sort()
    .join(', ');
}

/** Compares in both directions, so it also finds an entry that has no transaction. */
export function* checkLedger(snapshot: Snapshot): Iterable<string> {
  const expectedEntries = groupBy(
    buildExpectedLedger(snapshot),
    ({ reference }) => reference
  );
  const actualEntries = groupBy(snapshot.ledger, ({ reference }) => reference);
  const references = new Set([
    ...expectedEntries.keys(),
    ...actualEntries.keys(),
  ]);
  for (const reference of references) {
    const expected = formatEntries(expectedEntries.get(reference));
    const actual = formatEntries(actualEntries.get(reference));
    if (actual !== expected) {
      yield `Reference ${reference} has the entries [${actual}], expected [${expected}]`;
    }
  }
}
